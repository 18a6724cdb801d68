import type { ComponentType } from 'react';

import { TabNavigator } from './TabNavigator';
import { useFlow, type Flow } from './useFlow';

const FLOW_SCREENS: Partial<Record<Flow, ComponentType>> = {
  passenger: TabNavigator,
  captain: TabNavigator,
  reviewer: TabNavigator,
};

export function MainScreen() {
  const flow = useFlow();
  const FlowScreen = FLOW_SCREENS[flow];

  return FlowScreen ? <FlowScreen key={flow} /> : null;
}
