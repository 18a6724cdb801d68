import type { ComponentType } from 'react';

import { RoleChoiceScreen } from '../screens/auth/RoleChoiceScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { OffersScreen } from '../screens/passenger/OffersScreen';
import { SuspendedScreen } from '../screens/support/SuspendedScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { TabNavigator } from './TabNavigator';
import { useFlow, type Flow } from './useFlow';

const FLOW_SCREENS: Record<Flow, ComponentType> = {
  signIn: SignInScreen,
  roleChoice: RoleChoiceScreen,
  suspended: SuspendedScreen,
  offers: OffersScreen,
  trip: TripScreen,
  tripOutcome: TripScreen,
  passenger: TabNavigator,
  captain: TabNavigator,
  reviewer: TabNavigator,
};

export function MainScreen() {
  const flow = useFlow();
  const FlowScreen = FLOW_SCREENS[flow];

  return <FlowScreen key={flow} />;
}
