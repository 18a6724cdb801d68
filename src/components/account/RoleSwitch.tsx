import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/types';
import { useSwitchRole } from '../../hooks/useSwitchRole';
import { useServerState, useUser } from '../../store/serverStateStore';
import { confirmAction } from '../ConfirmDialog';
import { SegmentedControl } from '../SegmentedControl';

const ROLES = ['passenger', 'captain', 'reviewer'] as const;

/** Offers the roles that she can switch to, and renders nothing if she has only one. */
export function RoleSwitch() {
  const { t } = useTranslation();
  const { roles, activeRole = 'passenger' } = useUser();
  const captain = useServerState((state) => state.captain);
  const { switchRole, pendingRole } = useSwitchRole();
  const isApproved = captain?.status === 'approved';
  const availableRoles = ROLES.filter(
    (role) => role === activeRole || (role === 'captain' ? isApproved : roles.includes(role)),
  );

  /** Asks first if leaving captain mode has a consequence. */
  function confirmSwitch() {
    if (activeRole !== 'captain' || (isApproved && !captain.online)) {
      return true;
    }
    return confirmAction({
      icon: Repeat,
      title: t('account.roles.leaveTitle'),
      message: t(isApproved ? 'account.roles.leaveOnline' : 'account.roles.leaveUnapproved'),
      confirmLabel: t('account.roles.switch'),
    });
  }

  async function selectRole(role: Role) {
    if (role !== activeRole && !pendingRole && (await confirmSwitch())) {
      await switchRole(role);
    }
  }

  if (availableRoles.length < 2) {
    return null;
  }
  return (
    <SegmentedControl
      label={t('account.roles.label')}
      options={availableRoles.map((role) => ({ value: role, label: t(`account.roles.${role}`) }))}
      value={pendingRole ?? activeRole}
      onChange={selectRole}
    />
  );
}
