import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { defaultSupportContacts } from '../config/supportContacts';
import { createPersistedStore, matchShape } from '../store/createStore';
import { api } from './client';
import { queryKeys } from './queryKeys';
import type { Config, Schemas } from './types';

const CONFIG_STALE_TIME_MS = 60 * 60_000;

const useConfigStore = createPersistedStore({
  name: 'config',
  version: 1,
  keepOnSignOut: true,
  schema: z.object({
    config: matchShape<Config>({
      helplinePhone: z.string(),
      whatsappPhone: z.string(),
      channels: z.array(z.string()),
      walletProviders: z.array(z.string()),
      fareRates: z.object({ car: z.object({}), rickshaw: z.object({}) }),
    }).optional(),
  }),
  initialState: {},
});

async function fetchConfig() {
  const config = await api.get('/config');
  useConfigStore.setState({ config });
  return config;
}

/** Has data from the first response onwards, also after a restart without a network. */
export function useConfigQuery() {
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: fetchConfig,
    staleTime: CONFIG_STALE_TIME_MS,
    initialData: () => useConfigStore.getState().config,
    initialDataUpdatedAt: 0,
  });
}

export function useConfig(): Config | undefined {
  return useConfigQuery().data;
}

export function useSupportContacts(): Pick<Config, 'helplinePhone' | 'whatsappPhone'> {
  return useConfig() ?? defaultSupportContacts;
}

export function useSignInChannels(): Schemas['Channel'][] {
  return useConfig()?.channels ?? ['sms'];
}
