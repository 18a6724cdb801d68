import type { ComponentType } from 'react';

import { OffersScreen } from '../screens/passenger/OffersScreen';
import { RoleChoiceScreen } from '../screens/auth/RoleChoiceScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SuspendedScreen } from '../screens/support/SuspendedScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { TabNavigator } from './TabNavigator';
import { useFlow, type Flow } from './useFlow';

const FLOW_SCREENS: Partial<Record<Flow, ComponentType>> = {
  offers: OffersScreen,
  signIn: SignInScreen,
  roleChoice: RoleChoiceScreen,
  suspended: SuspendedScreen,
  trip: TripScreen,
  tripOutcome: TripScreen,
  passenger: TabNavigator,
  captain: TabNavigator,
  reviewer: TabNavigator,
};

export function MainScreen() {
  const flow = useFlow();
  const FlowScreen = FLOW_SCREENS[flow];

  return FlowScreen ? <FlowScreen key={flow} /> : null;
}
