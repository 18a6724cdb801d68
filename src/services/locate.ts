import type { LocationAdapter, LocationFix } from './adapters';

export const FIX_TIMEOUT_MS = 10_000;

export type LocateFailure = 'denied' | 'disabled' | 'noFix';

export type LocateResult = { status: 'found'; fix: LocationFix } | { status: LocateFailure };

async function readFix(location: LocationAdapter): Promise<LocateResult> {
  if ((await location.getPermission()) !== 'granted') {
    return { status: 'denied' };
  }
  if (!(await location.isEnabled())) {
    return { status: 'disabled' };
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
