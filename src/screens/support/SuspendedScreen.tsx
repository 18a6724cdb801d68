import CirclePause from 'lucide-react-native/icons/circle-pause';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { refreshState } from '../../api/state';
import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { LanguageButton } from '../../components/LanguageButton';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Outcome } from '../../components/Outcome';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServerState, useUser } from '../../store/serverStateStore';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { suspensionReason } = useUser();
  const hasUnreadReply = useServerState((state) => state.unreadReportCount > 0);
  const { signOut } = useSignOut();

  return (
    <Screen
      hideBack
      leading={<Logo showName />}
      trailing={<LanguageButton />}
      onRefresh={refreshState}
      footer={
        <Button
          label={t('help.suspended.appeal')}
          onPress={() => navigation.navigate('ReportForm', { category: 'account' })}
        />
      }
    >
      <Outcome
        icon={CirclePause}
        tone="failed"
        title={t('help.suspended.title')}
        message={t('help.suspended.message')}
      />
      {!!suspensionReason && (
        <Card>
          <SectionLabel label={t('help.suspended.reason')} />
          <Text selectable>{suspensionReason}</Text>
        </Card>
      )}
      <ListCard>
        <ListRow
          icon={LifeBuoy}
          tone="success"
          title={t('help.title')}
          subtitle={t('help.suspended.helpDetail')}
          trailing={
            hasUnreadReply ? <Pill tone="success" label={t('reports.newReply')} /> : undefined
          }
          onPress={() => navigation.navigate('HelpCenter')}
        />
        <ListRow
          icon={LogOut}
          title={t('shell.signOut.action')}
          trailing={null}
          onPress={signOut}
        />
      </ListCard>
      <DeleteAccountButton />
    </Screen>
  );
}
