import { useTranslation } from 'react-i18next';

import { CommonQuestions } from '../../components/help/CommonQuestions';
import { ContactCards } from '../../components/help/ContactCards';
import { EmergencyCard } from '../../components/help/EmergencyCard';
import { ReportLinks } from '../../components/help/ReportLinks';
import { ProfileButton } from '../../components/ProfileButton';
import { Screen } from '../../components/Screen';
import { TabScreen } from '../../components/TabScreen';
import { useServerState } from '../../store/serverStateStore';

export function HelpScreen() {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('help.title')} trailing={<ProfileButton />}>
      <HelpContent />
    </TabScreen>
  );
}

/** Help where there are no tabs: signed out, suspended or during a trip. */
export function HelpCenterScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('help.title')}>
      <HelpContent />
    </Screen>
  );
}

function HelpContent() {
  // Before role choice, a report would reach the reviewers without a name.
  const canReport = useServerState(
    ({ user }) => user.activeRole !== undefined || user.suspensionReason !== undefined,
  );

  return (
    <>
      <EmergencyCard />
      <ContactCards />
      {canReport && <ReportLinks />}
      <CommonQuestions />
    </>
  );
}
