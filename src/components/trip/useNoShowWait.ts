import { useConfig } from '../../api/config';
import type { Trip } from '../../api/types';
import { useCountdown } from '../../hooks/useCountdown';

/**
 * Returns the seconds until the captain may cancel for a no-show, or undefined until the server
 * has recorded her arrival.
 */
export function useNoShowWait({ status, arrivedAt }: Trip): number | undefined {
  const waitS = useConfig()?.noShowWaitS;
  const deadline =
    status === 'arrived' && arrivedAt && waitS ? Date.parse(arrivedAt) + waitS * 1000 : undefined;
  const remainingS = useCountdown(deadline);
  return deadline === undefined ? undefined : remainingS;
}
