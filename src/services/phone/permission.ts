import type { PermissionAdapter, PermissionStatus } from '../adapters';

type PermissionResponse = { granted: boolean; canAskAgain: boolean; status: string };

function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  if (response.status === 'undetermined') {
    return 'undetermined';
  }
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** Adapts the pair of permission functions that each Expo module exports. */
export function createPermissionAdapter(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    getPermission: async () => toPermissionStatus(await getPermission()),
    requestPermission: async () => toPermissionStatus(await requestPermission()),
  };
}
