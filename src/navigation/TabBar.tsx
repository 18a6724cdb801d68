import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useServerState } from '../store/serverStateStore';
import { colors, sizes, spacing } from '../themes';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  MyRides: Route,
  Wallet,
  Performance: ChartNoAxesColumn,
  Help: LifeBuoy,
  Reports: Inbox,
  Captains: UserRoundCheck,
  Bonuses: Gift,
  Profile: UserRound,
};

/** Five labels share 360 points, so they follow the system font scale only this far. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadReportCount = useServerState((server) => server.unreadReportCount) ?? 0;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const tab = t(`shell.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'action' : 'textSecondary';
        const unread = name === 'Help' ? unreadReportCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={unread > 0 ? t('shell.unreadTab', { tab, unread }) : tab}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon icon={TAB_ICONS[name]} size={23} color={color} />
              <CountBadge count={unread} />
            </View>
            <Text
              variant={isSelected ? 'pill' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {tab}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  icon: { paddingHorizontal: spacing.sm },
});
