import { useTranslation } from 'react-i18next';

import { useApplicationQuery } from '../../api/application';
import { OnboardingIntro } from '../../components/application/OnboardingIntro';
import {
  ApplicationAction,
  SubmittedApplication,
} from '../../components/application/SubmittedApplication';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useServerState } from '../../store/serverStateStore';

/** The introduction until she has applied, and the status of her application afterwards. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const hasApplied = useServerState((state) => !!state.captain) ?? false;
  const query = useApplicationQuery(hasApplied);

  if (!hasApplied && !query.data) {
    return <OnboardingIntro />;
  }
  return (
    <Screen
      title={t('onboarding.title')}
      onRefresh={query.refetch}
      footer={query.data && <ApplicationAction application={query.data} />}
    >
      <QueryView query={query}>
        {(application) => <SubmittedApplication application={application} />}
      </QueryView>
    </Screen>
  );
}
