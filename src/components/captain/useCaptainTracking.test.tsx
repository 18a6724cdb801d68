import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildCaptainState } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderApp';
import { useCaptainTracking } from './useCaptainTracking';

function Tracking() {
  useCaptainTracking();
  return null;
}

async function returnToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

it('starts tracking again when an online captain returns to the app', async () => {
  const state = buildCaptainState({ online: true });
  const { location } = await renderWithProviders(<Tracking />, { state });
  await waitFor(() => expect(location.startTracking).toHaveBeenCalledTimes(1));

  await returnToForeground();

  expect(location.startTracking).toHaveBeenCalledTimes(2);
});

it('does not start tracking when an offline captain returns to the app', async () => {
  const { location } = await renderWithProviders(<Tracking />, { state: buildCaptainState() });

  await returnToForeground();

  expect(location.startTracking).not.toHaveBeenCalled();
});
