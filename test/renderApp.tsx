import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { httpClient } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import type { ServerState } from '../src/api/types';
import { App, AppProviders } from '../src/App';
import { navigationRef, openTab } from '../src/navigation/navigationRef';
import type { RootParamList, TabParamList } from '../src/navigation/routes';
import { setServerState } from '../src/store/serverStateStore';
import { clearSession } from '../src/store/sessionStore';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { fakeApi, handleFakeRequest } from './fakeApi';
import { fakeSocket, FakeWebSocket } from './fakeSocket';
import { buildState } from './fixtures';

const API_URL = 'http://api.test';
export const SESSION_TOKEN = 'test-token';

type Route = {
  [Name in keyof RootParamList]: [name: Name, params?: RootParamList[Name]];
}[keyof RootParamList];

type SessionOptions = {
  /** The stored state and the response of `/me/state`. Null starts signed out. */
  state?: ServerState | null;
  adapters?: FakeAdapters;
};

type RenderAppOptions = SessionOptions & { tab?: keyof TabParamList; route?: Route };

httpClient.defaults.adapter = handleFakeRequest;
Object.assign(globalThis, { WebSocket: FakeWebSocket });
// The default scheduler is a timer, which would fire outside `act` or never under fake timers.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, retry: false, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

beforeEach(() => {
  clearSession();
  onlineManager.setOnline(true);
  fakeApi.reset();
  fakeSocket.reset();
});

async function prepareSession({
  state = buildState(),
  adapters = createFakeAdapters(),
}: SessionOptions) {
  if (state) {
    fakeApi.state = state;
    setServerState(state);
    await adapters.secureStorage.setItem('sessionToken', SESSION_TOKEN);
  }
  return adapters;
}

/** Waits until the root has rendered and the responses of the fake API have been applied. */
async function waitForLaunch() {
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await act(async () => {});
}

/** Launches the whole app against `fakeApi` and `fakeSocket`, then opens `tab` and `route`. */
export async function renderApp({ tab, route, ...sessionOptions }: RenderAppOptions = {}) {
  const adapters = await prepareSession(sessionOptions);
  render(<App adapters={adapters} apiUrl={API_URL} />);
  await waitForLaunch();
  if (tab) {
    await act(async () => openTab(tab));
  }
  if (route) {
    const [name, params] = route;
    await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  }
  return adapters;
}

/** Renders one component inside the providers of the app, without the socket and the outbox. */
export async function renderWithProviders(element: ReactElement, options: SessionOptions = {}) {
  const adapters = await prepareSession(options);
  render(
    <AppProviders adapters={adapters} apiUrl={API_URL}>
      <NavigationContainer ref={navigationRef}>{element}</NavigationContainer>
    </AppProviders>,
  );
  await waitForLaunch();
  return adapters;
}

/** Kills the app and launches it again, so that only the stored data remains. */
export async function restartApp(adapters: FakeAdapters) {
  cleanup();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  clearSession();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
  await renderApp({ state: null, adapters });
}
