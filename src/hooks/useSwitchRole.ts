import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '../api/me';
import type { Role } from '../api/types';
import { showErrorToast, showToast } from '../components/Toast';

/** Switches the active role, after which the root navigator shows the tabs of that role. */
export function useSwitchRole() {
  const { t } = useTranslation();
  const { mutateAsync, isPending, variables } = useUpdateMeMutation();

  async function switchRole(activeRole: Role) {
    try {
      await mutateAsync({ activeRole });
      showToast(t(`account.roles.switched.${activeRole}`));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { switchRole, pendingRole: isPending ? variables.activeRole : undefined };
}
