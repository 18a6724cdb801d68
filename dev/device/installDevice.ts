import { simulateAppState } from './appState';
import { useDeviceStore } from './deviceStore';
import { interceptNetwork } from './network';
import { tapNotification } from './notifications';

/** Connects the simulated phone to the browser and exposes its controls to the browser tests. */
export function installDevice() {
  interceptNetwork();
  simulateAppState();
  window.previewDevice = {
    getState: useDeviceStore.getState,
    setState: useDeviceStore.setState,
    tapNotification,
  };
}
