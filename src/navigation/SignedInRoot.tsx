import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStateQuery } from '../api/state';
import { Button } from '../components/Button';
import { useCaptainTracking } from '../components/captain/useCaptainTracking';
import { Logo } from '../components/Logo';
import { QueryPlaceholder } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { SosSheet } from '../components/sos/SosSheet';
import { useSignOut } from '../hooks/useSignOut';
import { useIsSocketConnected } from '../realtime/socket';
import { useRealtime } from '../realtime/useRealtime';
import { usePlatform } from '../services/PlatformContext';
import { repeatRatingPrompt } from '../store/followedTripStore';
import { useServerState } from '../store/serverStateStore';
import { openNotification } from './openNotification';
import { RootNavigator } from './RootNavigator';

/** Runs everything that lasts as long as the session, whichever screen is open. */
export function SignedInRoot() {
  useRealtime();
  const stateQuery = useStateQuery(useIsSocketConnected());
  const userId = useServerState((state) => state.user.id);

  return userId ? <SignedInNavigator key={userId} /> : <FirstStateScreen query={stateQuery} />;
}

function SignedInNavigator() {
  const { notifications } = usePlatform();
  const [isReady, setIsReady] = useState(false);

  useCaptainTracking();
  useEffect(repeatRatingPrompt, []);
  useEffect(
    () => (isReady ? notifications.subscribeToTaps(openNotification) : undefined),
    [isReady, notifications],
  );

  return (
    <>
      <RootNavigator onReady={() => setIsReady(true)} />
      <SosSheet />
    </>
  );
}

/** Shown when the phone has a token but no stored state that it can read. */
function FirstStateScreen({ query }: { query: ReturnType<typeof useStateQuery> }) {
  const { t } = useTranslation();
  const { signOut, isPending } = useSignOut();
  const signOutButton = (
    <Button
      variant="mutedText"
      label={t('shell.signOut.action')}
      pending={isPending}
      onPress={signOut}
    />
  );

  return (
    <Screen hideBack gradient leading={<Logo showName />} footer={query.isError && signOutButton}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
