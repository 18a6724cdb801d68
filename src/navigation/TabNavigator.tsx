import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import type { Role } from '../api/types';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CaptainHomeScreen } from '../screens/captain/CaptainHomeScreen';
import { MyRidesScreen } from '../screens/history/MyRidesScreen';
import { PassengerHomeScreen } from '../screens/passenger/PassengerHomeScreen';
import { BonusesScreen } from '../screens/reviewer/BonusesScreen';
import { CaptainQueueScreen } from '../screens/reviewer/CaptainQueueScreen';
import { ReportsScreen } from '../screens/reviewer/ReportsScreen';
import { HelpScreen } from '../screens/support/HelpScreen';
import { PerformanceScreen } from '../screens/wallet/PerformanceScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { useUser } from '../store/serverStateStore';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useOnboardingRedirect } from './useOnboardingRedirect';

const Tab = createBottomTabNavigator<TabParamList>();

type TabScreens = Partial<Record<keyof TabParamList, ComponentType>>;

/** In tab bar order. */
const TABS_BY_ROLE: Record<Role, TabScreens> = {
  passenger: {
    Home: PassengerHomeScreen,
    MyRides: MyRidesScreen,
    Help: HelpScreen,
    Profile: ProfileScreen,
  },
  captain: {
    Home: CaptainHomeScreen,
    Wallet: WalletScreen,
    Performance: PerformanceScreen,
    Help: HelpScreen,
    Profile: ProfileScreen,
  },
  reviewer: {
    Reports: ReportsScreen,
    Captains: CaptainQueueScreen,
    Bonuses: BonusesScreen,
    Profile: ProfileScreen,
  },
};

export function TabNavigator() {
  const { activeRole = 'passenger' } = useUser();
  const tabs = Object.entries(TABS_BY_ROLE[activeRole]);
  useOnboardingRedirect();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(([name, component]) => (
        <Tab.Screen key={name} name={name as keyof TabParamList} component={component} />
      ))}
    </Tab.Navigator>
  );
}
