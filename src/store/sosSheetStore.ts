import { createUserStore } from './createStore';

/** The trip whose SOS sheet is open. It is not screen state, so ending the trip leaves it open. */
export const useSosSheetStore = createUserStore<{ tripId?: string }>({});

export function openSosSheet(tripId: string) {
  useSosSheetStore.setState({ tripId });
}

export function closeSosSheet() {
  useSosSheetStore.setState({ tripId: undefined });
}
