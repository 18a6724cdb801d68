import type { PlatformAdapters } from '../adapters';
import { camera } from './camera';
import { device } from './device';
import { links } from './links';
import { location } from './location';
import { createMapAdapter } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';

export function createPhoneAdapters(mapboxAccessToken: string): PlatformAdapters {
  return {
    map: createMapAdapter(mapboxAccessToken),
    location,
    camera,
    secureStorage,
    notifications,
    links,
    network,
    device,
  };
}
