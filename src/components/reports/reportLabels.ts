import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Handbag from 'lucide-react-native/icons/handbag';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Report } from '../../api/types';
import type { Tone } from '../../themes';
import { i18n } from '../../translations';

export const CATEGORY_APPEARANCES: Record<Report['category'], { icon: LucideIcon; tone: Tone }> = {
  safety: { icon: ShieldAlert, tone: 'failed' },
  behaviour: { icon: MessageCircleWarning, tone: 'accent' },
  fare: { icon: Banknote, tone: 'pending' },
  lost_item: { icon: Handbag, tone: 'accent' },
  wallet: { icon: Wallet, tone: 'neutral' },
  account: { icon: UserRound, tone: 'neutral' },
  app: { icon: Smartphone, tone: 'neutral' },
  other: { icon: CircleEllipsis, tone: 'neutral' },
};

export const REPORT_CATEGORIES = Object.keys(CATEGORY_APPEARANCES) as Report['category'][];

export const STATUS_TONES: Record<Report['status'], Tone> = {
  open: 'neutral',
  in_review: 'pending',
  closed: 'success',
};

/** The category of a report from the form, or else the event that opened it. */
export function getReportTitle({ source, category }: Pick<Report, 'source' | 'category'>) {
  return i18n.t(source === 'form' ? `reports.categories.${category}` : `reports.sources.${source}`);
}
