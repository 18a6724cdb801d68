import type { LocationAdapter, LocationFix, PermissionStatus } from './adapters';

export const FIX_TIMEOUT_MS = 10_000;

type LocateFailure = 'denied' | 'disabled' | 'noFix';

export type LocateResult = { status: 'found'; fix: LocationFix } | { status: LocateFailure };

/** The location permission, or `disabled` if it is granted while the phone's switch is off. */
export type LocationAccess = PermissionStatus | 'disabled';

export async function readLocationAccess(location: LocationAdapter): Promise<LocationAccess> {
  const permission = await location.getPermission();
  return permission === 'granted' && !(await location.isEnabled()) ? 'disabled' : permission;
}

async function readFix(location: LocationAdapter): Promise<LocateResult> {
  const access = await readLocationAccess(location);
  if (access !== 'granted') {
    return { status: access === 'disabled' ? 'disabled' : 'denied' };
  }
  return { status: 'found', fix: await location.getCurrentFix() };
}

/** Reads the position without prompting. Resolves within `timeoutMs` and never rejects. */
export function locatePhone(
  location: LocationAdapter,
  timeoutMs = FIX_TIMEOUT_MS,
): Promise<LocateResult> {
  return new Promise((resolve) => {
    const resolveWithoutFix = () => resolve({ status: 'noFix' });
    const timer = setTimeout(resolveWithoutFix, timeoutMs);
    readFix(location)
      .then(resolve, resolveWithoutFix)
      .finally(() => clearTimeout(timer));
  });
}
