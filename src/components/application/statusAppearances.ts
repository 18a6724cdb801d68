import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import type { Schemas } from '../../api/types';
import type { Tone } from '../../themes';

type Appearance = { icon: LucideIcon; tone: Tone };

export const CAPTAIN_STATUS_APPEARANCES: Record<Schemas['CaptainStatus'], Appearance> = {
  pending: { icon: Clock, tone: 'pending' },
  approved: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: CircleAlert, tone: 'failed' },
  suspended: { icon: Ban, tone: 'failed' },
};
