import type { FilterSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { createCityFeatures, type FeatureKind } from './cityFeatures';

const SOURCE_ID = 'city';
const LAND_COLOR = '#ECE8DF';
/** Without a glyph server, MapLibre draws labels with a font that the page has loaded. */
const LABEL_FONT = 'Manrope_700Bold';

function selectKind(kind: FeatureKind) {
  const filter: FilterSpecification = ['==', ['get', 'kind'], kind];
  return { id: kind, source: SOURCE_ID, filter };
}

function createFillLayer(kind: FeatureKind, color: string): LayerSpecification {
  return { ...selectKind(kind), type: 'fill', paint: { 'fill-color': color } };
}

/** `width` applies at zoom 13. */
function createLineLayer(kind: FeatureKind, color: string, width: number): LayerSpecification {
  return {
    ...selectKind(kind),
    id: `${kind}-line`,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 9, width / 6, 17, width * 6],
    },
  };
}

function createLabelLayer(kind: FeatureKind, color: string): LayerSpecification {
  return {
    ...selectKind(kind),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [LABEL_FONT],
      'text-size': 11,
      'text-padding': 18,
      'text-letter-spacing': 0.04,
    },
    paint: { 'text-color': color, 'text-halo-color': '#F7F5F0', 'text-halo-width': 1.2 },
  };
}

export const cityStyle: StyleSpecification = {
  version: 8,
  // Without transitions the map repaints only when the camera or a line changes.
  transition: { duration: 0 },
  sources: { [SOURCE_ID]: { type: 'geojson', data: createCityFeatures(), maxzoom: 14 } },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': LAND_COLOR } },
    createFillLayer('park', '#CFE6CA'),
    createFillLayer('lake', '#BFDDF0'),
    createLineLayer('stream', '#BFDDF0', 3),
    { ...createLineLayer('street', '#FAF9F5', 1.7), minzoom: 10.5 },
    createLineLayer('road', '#FFFFFF', 3.4),
    createLineLayer('avenue', '#FFFFFF', 7),
    createLineLayer('highway', '#FAE6B4', 7.5),
    createFillLayer('market', '#F3E5CF'),
    createLineLayer('market', '#FFFFFF', 2.4),
    createLabelLayer('label', '#857F73'),
    createLabelLayer('parkLabel', '#55805E'),
  ],
};
