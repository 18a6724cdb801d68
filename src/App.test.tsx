import { waitFor } from '@testing-library/react-native';

import { fakeSocket } from '../test/fakeSocket';
import { renderApp, SESSION_TOKEN } from '../test/renderApp';

it('sends the token in the first frame of the socket, not in its URL', async () => {
  await renderApp();

  await waitFor(() =>
    expect(fakeSocket.sentFrames).toEqual([{ type: 'auth', data: { token: SESSION_TOKEN } }]),
  );
  expect(fakeSocket.connections.map(({ url }) => url)).toEqual(['ws://api.test/ws']);
});
