import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import type { RootParamList, TabParamList } from './routes';

export const navigationRef = createNavigationContainerRef<RootParamList>();

/** Closes the screens above the tabs and selects `tab`. */
export function openTab(tab: keyof TabParamList) {
  navigationRef.dispatch(StackActions.popTo('Main', { screen: tab }));
}
