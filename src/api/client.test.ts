import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import { useSessionStore } from '../store/sessionStore';
import { isRetryableError } from './ApiError';
import { api, httpClient } from './client';

const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>();
const UNAUTHENTICATED = { error: { code: 'UNAUTHENTICATED', message: 'session is revoked' } };

function buildHttpError(status: number, data: unknown) {
  return new AxiosError('failed', undefined, undefined, undefined, {
    status,
    data,
  } as AxiosResponse);
}

beforeEach(() => {
  httpClient.defaults.adapter = adapter;
  useSessionStore.setState({ token: 'first' });
});

it('sends the token and encodes path parameters', async () => {
  adapter.mockResolvedValue({ status: 200, data: {} } as AxiosResponse);

  await api.get('/trips/{id}', { path: { id: 'a/b?c' } });

  expect(adapter.mock.lastCall?.[0]).toMatchObject({
    url: '/trips/a%2Fb%3Fc',
    headers: { Authorization: 'Bearer first' },
  });
});

it.each([
  { input: new AxiosError('Network Error', 'ERR_NETWORK'), expected: 'NETWORK' },
  { input: new AxiosError('timeout', 'ETIMEDOUT'), expected: 'TIMEOUT' },
  { input: buildHttpError(502, '<html>Bad Gateway</html>'), expected: 'UNAVAILABLE' },
])('rejects with the retryable code $expected', async ({ input, expected }) => {
  adapter.mockRejectedValue(input);

  const error = await api.get('/me').catch((cause) => cause);

  expect(error).toMatchObject({ code: expected });
  expect(isRetryableError(error)).toBe(true);
});

it('stays signed in after a 401 from a proxy', async () => {
  adapter.mockRejectedValue(buildHttpError(401, 'Sign in to this Wi-Fi network'));

  await expect(api.get('/me')).rejects.toThrow();

  expect(useSessionStore.getState().token).toBe('first');
});

it('stays signed in when an earlier token is refused', async () => {
  adapter.mockRejectedValue(buildHttpError(401, UNAUTHENTICATED));

  const request = api.get('/me');
  useSessionStore.setState({ token: 'second' });

  await expect(request).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(useSessionStore.getState().token).toBe('second');
});
