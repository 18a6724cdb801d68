import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { clearDraft } from '../../store/applicationDraftStore';
import { spacing } from '../../themes';
import { confirmAction } from '../ConfirmDialog';
import { HelpButton } from '../help/HelpButton';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { StageProgress } from '../StageProgress';
import { APPLICATION_STEPS, type ApplicationStep } from './useApplicationSteps';

type StepScreenProps = { step: ApplicationStep; footer: ReactNode; children: ReactNode };

/** The frame of one step of the application: its title, the progress and a way to discard it. */
export function StepScreen({ step, footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const progress = { step: APPLICATION_STEPS.indexOf(step) + 1, total: APPLICATION_STEPS.length };

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: t('onboarding.discard.title'),
      message: t('onboarding.discard.message'),
      confirmLabel: t('onboarding.discard.action'),
      cancelLabel: t('onboarding.discard.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      navigation.popTo('Onboarding');
      clearDraft();
    }
  }

  return (
    <Screen
      title={t(`onboarding.steps.${step}`)}
      subtitle={t('common.stepProgress', progress)}
      trailing={
        <Row>
          <IconButton icon={Trash} label={t('onboarding.discard.label')} onPress={discardDraft} />
          <HelpButton />
        </Row>
      }
      banner={
        <View style={styles.progress}>
          <StageProgress {...progress} />
        </View>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
