import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

/** The enclosing map, or null until its style has loaded. */
export const MapLibreContext = createContext<MapLibreMap | null>(null);
