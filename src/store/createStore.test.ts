import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { clearUserData, createPersistedStore } from './createStore';

function createDraftStore(options: Partial<Parameters<typeof createPersistedStore>[0]> = {}) {
  return createPersistedStore({
    name: 'draft',
    version: 2,
    schema: z.object({ text: z.string() }),
    initialState: { text: '' },
    ...options,
  });
}

it('loads what an earlier launch stored', async () => {
  createDraftStore().setState({ text: 'Gate 2' });
  const store = createDraftStore();

  await store.persist.rehydrate();

  expect(store.getState()).toEqual({ text: 'Gate 2' });
});

it.each(['{"state":', '[]', '{"state":{"text":7},"version":2}'])(
  'starts from the initial state when the stored value is %s',
  async (input) => {
    await AsyncStorage.setItem('draft', input);
    const store = createDraftStore();

    await store.persist.rehydrate();

    expect(store.getState()).toEqual({ text: '' });
  },
);

it('migrates data of an earlier version', async () => {
  await AsyncStorage.setItem('draft', '{"state":"Gate 2","version":1}');
  const store = createDraftStore({ migrate: (text) => ({ text }) });

  await store.persist.rehydrate();

  expect(store.getState()).toEqual({ text: 'Gate 2' });
});

it.each([
  { keepOnSignOut: false, expected: '' },
  { keepOnSignOut: true, expected: 'Gate 2' },
])('holds "$expected" after sign-out if keepOnSignOut is $keepOnSignOut', (testCase) => {
  const store = createDraftStore({ keepOnSignOut: testCase.keepOnSignOut });
  store.setState({ text: 'Gate 2' });

  clearUserData();

  expect(store.getState()).toEqual({ text: testCase.expected });
});
