import { StackActions } from '@react-navigation/native';

import { navigationRef, openTab } from './navigationRef';

/** Opens the screen that a tapped notification concerns. `data` is the `notification` event. */
export function openNotification({ kind, tripId, reportId }: Record<string, unknown>) {
  if (kind === 'message' && typeof tripId === 'string') {
    navigationRef.navigate('Chat', { tripId });
  } else if (kind === 'report_reply' && typeof reportId === 'string') {
    navigationRef.navigate('ReportThread', { reportId });
  } else if (kind === 'sos' && typeof reportId === 'string') {
    navigationRef.navigate('ReviewCase', { reportId });
  } else if (kind === 'request' || kind === 'application_reviewed') {
    openTab('Home');
  } else {
    navigationRef.dispatch(StackActions.popTo('Main'));
  }
}
