import type { PermissionAdapter } from './adapters';

/** Shows the system dialog unless the user has answered it before. */
export async function requestPermissionOnce(adapter: PermissionAdapter) {
  if ((await adapter.getPermission()) === 'undetermined') {
    await adapter.requestPermission();
  }
}
