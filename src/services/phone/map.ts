import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { MapAdapter } from '../mapAdapter';
import { MapboxLine, MapboxMarker } from './MapboxOverlays';
import { MapboxView } from './MapboxView';
import { downloadOfflineTiles } from './offlineTiles';

export function createMapAdapter(accessToken: string): MapAdapter {
  // Android needs the token before it accepts the telemetry setting.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { View: MapboxView, Marker: MapboxMarker, Line: MapboxLine, downloadOfflineTiles };
}
