import { screen, waitFor } from '@testing-library/react-native';

import { buildSavedPlace } from '../../test/booking';
import { fakeApi } from '../../test/fakeApi';
import { buildCaptainState } from '../../test/fixtures';
import { renderWithProviders } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { Button } from '../components/Button';
import { enqueueOutboxItem } from '../realtime/outbox';
import { useOutboxStore } from '../store/outboxStore';
import { useSessionStore } from '../store/sessionStore';
import { useSignOut } from './useSignOut';

function SignOutButton() {
  return <Button label="Open dialog" onPress={useSignOut().signOut} />;
}

async function openDialog() {
  await renderWithProviders(<SignOutButton />);
  await pressButton('Open dialog');
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
}

it('revokes the session', async () => {
  fakeApi.on('delete', '/auth/sessions/current', undefined);
  await openDialog();

  await confirmSignOut();

  expect(fakeApi.getRequests('delete', '/auth/sessions/current')).toHaveLength(1);
});

it('erases the outbox even when the server is unreachable', async () => {
  fakeApi.fail('delete', '/auth/sessions/current', 'NETWORK');
  enqueueOutboxItem({ kind: 'message', tripId: 'trip-1', body: 'Gate 2' });
  await openDialog();

  await confirmSignOut();

  expect(useOutboxStore.getState().items).toEqual([]);
});

it('erases cached responses, which the next user of the phone must not see', async () => {
  await openDialog();
  queryClient.setQueryData(queryKeys.savedPlaces, [buildSavedPlace()]);

  await confirmSignOut();

  expect(queryClient.getQueryData(queryKeys.savedPlaces)).toBeUndefined();
});

it('warns that unsent items will be lost', async () => {
  enqueueOutboxItem({ kind: 'message', tripId: 'trip-1', body: 'Gate 2' });

  await openDialog();

  expect(screen.getByText(/^1 message, report or trip update is not sent yet/)).toBeOnTheScreen();
});

it('asks the server to take an online captain offline', async () => {
  fakeApi.fail('put', '/captain/availability', 'NETWORK');
  fakeApi.on('delete', '/auth/sessions/current', undefined);
  await renderWithProviders(<SignOutButton />, { state: buildCaptainState({ online: true }) });
  await pressButton('Open dialog');

  await confirmSignOut();

  expect(fakeApi.getRequests('put', '/captain/availability')).toMatchObject([
    { body: { online: false } },
  ]);
});
