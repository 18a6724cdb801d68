import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStoreOptions<State> = {
  /** The AsyncStorage key. */
  name: string;
  /** Raising it requires `migrate`, or the data that earlier releases stored is lost. */
  version: number;
  /** Converts data of an earlier version. The result is then checked against `schema`. */
  migrate?: (stored: unknown, storedVersion: number) => unknown;
  /** Stored data that does not match is discarded. */
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** True for data that belongs to the phone rather than to the signed-in user. */
  keepOnSignOut?: boolean;
};

const clearListeners: (() => void)[] = [];
const hydrators: (() => Promise<void> | void)[] = [];

const storage = createJSONStorage<unknown>(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  // A full disk must not stop the app, which still has the value in memory.
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(console.warn),
  removeItem: (key) => AsyncStorage.removeItem(key),
}));

export function onUserDataCleared(listener: () => void) {
  clearListeners.push(listener);
}

/** Removes the signed-in user's data from every store and cache. */
export function clearUserData() {
  clearListeners.forEach((listener) => listener());
}

/** Loads every persisted store. The app renders its first screen after this resolves. */
export async function hydrateStores() {
  await Promise.all(hydrators.map((hydrate) => hydrate()));
}

function resetOnSignOut<State>(store: StoreApi<State>) {
  onUserDataCleared(() => store.setState(store.getInitialState(), true));
}

/** Creates an in-memory store that is reset on sign-out. */
export function createUserStore<State extends object>(initialState: State) {
  const store = create<State>()(() => initialState);
  resetOnSignOut(store);
  return store;
}

/** Creates a store that survives a restart. It holds only data; actions are plain functions. */
export function createPersistedStore<State extends object>({
  name,
  version,
  migrate,
  schema,
  initialState,
  keepOnSignOut = false,
}: PersistedStoreOptions<State>) {
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name,
      version,
      storage,
      skipHydration: true,
      migrate,
      merge: (stored) => schema.safeParse(stored).data ?? initialState,
    }),
  );
  hydrators.push(store.persist.rehydrate);
  if (!keepOnSignOut) {
    resetOnSignOut(store);
  }
  return store;
}

/** The schema of a stored API value: it checks the fields in `shape` and keeps all the others. */
export function matchShape<Value>(shape: { [Key in keyof Value]?: z.ZodType }) {
  const schema = z.object(shape as z.ZodRawShape);
  return z.custom<Value>((value) => schema.safeParse(value).success);
}
