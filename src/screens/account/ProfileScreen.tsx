import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { refreshState } from '../../api/state';
import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { DrivingSection } from '../../components/account/DrivingSection';
import { IdentityCard } from '../../components/account/IdentityCard';
import { NotificationsRow } from '../../components/account/NotificationsRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { LanguageButton } from '../../components/LanguageButton';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SectionLabel } from '../../components/SectionLabel';
import { TabScreen } from '../../components/TabScreen';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUser } from '../../store/serverStateStore';
import { useSettingsStore } from '../../store/settingsStore';
import { LANGUAGE_NAMES } from '../../translations';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activeRole } = useUser();
  const language = useSettingsStore((settings) => settings.language);
  const { signOut, isPending } = useSignOut();

  return (
    <TabScreen title={t('shell.tabs.Profile')} onRefresh={refreshState}>
      <OfflineBanner />
      <IdentityCard />
      {activeRole !== 'reviewer' && <DrivingSection />}
      <SectionLabel label={t('account.settings')} />
      <ListCard>
        {activeRole === 'passenger' && (
          <ListRow
            icon={MapPin}
            tone="accent"
            title={t('account.savedPlaces.title')}
            subtitle={t('account.savedPlaces.detail')}
            onPress={() => navigation.navigate('SavedPlaces')}
          />
        )}
        <ListRow
          icon={Languages}
          title={t('account.language')}
          subtitle={LANGUAGE_NAMES[language]}
          trailing={<LanguageButton />}
        />
        <NotificationsRow />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t('account.privacy.title')}
          subtitle={t('account.privacy.detail')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('shell.signOut.action')}
        pending={isPending}
        onPress={signOut}
      />
      <DeleteAccountButton />
    </TabScreen>
  );
}
