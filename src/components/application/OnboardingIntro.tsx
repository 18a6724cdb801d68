import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '../../api/config';
import { startDraft, useApplicationDraftStore } from '../../store/applicationDraftStore';
import { useUser } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { VehicleArtwork } from '../VehicleArtwork';
import { useOpenNextStep } from './useApplicationSteps';

const REQUIREMENTS = [
  { key: 'profile', icon: IdCard, tone: 'success' },
  { key: 'vehicle', icon: CarFront, tone: 'pending' },
  { key: 'selfie', icon: Camera, tone: 'accent' },
] as const;

/** What a woman who has not applied yet needs, and the way into her draft. */
export function OnboardingIntro() {
  const { t } = useTranslation();
  const { name } = useUser();
  const config = useConfig();
  const isStarted = useApplicationDraftStore((draft) => draft.isStarted);
  const openNextStep = useOpenNextStep();

  function openDraft() {
    startDraft({ name });
    openNextStep();
  }

  const label = t(isStarted ? 'onboarding.intro.resume' : 'onboarding.intro.start');
  return (
    <Screen gradient footer={<Button label={label} onPress={openDraft} />}>
      <Row style={styles.artwork}>
        <VehicleArtwork type="car" width={140} />
        <VehicleArtwork type="rickshaw" width={140} />
      </Row>
      <View style={styles.heading}>
        <Text role="heading" variant="screenTitle">
          {t('onboarding.intro.title')}
        </Text>
        <Text color="textSecondary">{t('onboarding.intro.message')}</Text>
      </View>
      <SectionLabel label={t('onboarding.intro.requirements')} />
      <ListCard>
        {REQUIREMENTS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`onboarding.intro.${key}.title`)}
            subtitle={t(`onboarding.intro.${key}.detail`)}
          />
        ))}
      </ListCard>
      {config && (
        <Text variant="secondary" color="textSecondary">
          {t('onboarding.intro.terms', {
            age: config.minimumCaptainAge,
            percent: config.commissionPercent,
            balance: config.minimumBalance,
          })}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { justifyContent: 'center', paddingBottom: spacing.sm },
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
});
