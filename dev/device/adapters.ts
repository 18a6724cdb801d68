import type { PlatformAdapters } from '../../src/services/adapters';
import { MapLibreLine } from '../map/MapLibreLine';
import { MapLibreMarker } from '../map/MapLibreMarker';
import { MapLibreView } from '../map/MapLibreView';
import { camera } from './camera';
import { useDeviceStore } from './deviceStore';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';

export const browserAdapters: PlatformAdapters = {
  map: {
    View: MapLibreView,
    Marker: MapLibreMarker,
    Line: MapLibreLine,
    // The schematic map is generated in the browser, so it is always available offline.
    downloadOfflineTiles: async () => {},
  },
  location,
  camera,
  secureStorage: {
    getItem: async (key) => window.sessionStorage.getItem(key),
    setItem: async (key, value) => window.sessionStorage.setItem(key, value),
    removeItem: async (key) => window.sessionStorage.removeItem(key),
  },
  notifications,
  links,
  network,
  device: {
    playHaptic: () => {},
    keepAwake: () => () => {},
    setLayoutDirection: async (direction) => void useDeviceStore.setState({ direction }),
  },
};
