import * as Mapbox from '@rnmapbox/maps';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../mapAdapter';
import { createMapAdapter } from './map';
import { DRAG_END_DELAY_MS } from './MapboxView';

jest.mock('@rnmapbox/maps', () => {
  const createComponent = () => jest.fn(({ children }: PropsWithChildren) => children);
  return {
    StyleURL: { Street: 'mapbox://streets' },
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
    MapView: createComponent(),
    Camera: createComponent(),
    MarkerView: createComponent(),
    ShapeSource: createComponent(),
    LineLayer: createComponent(),
  };
});

const POSITION = { lat: 33.7, lng: 73.05 };
const map = createMapAdapter('pk.test');

function getProps(component: unknown) {
  return (component as jest.Mock).mock.lastCall[0];
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const callbacks = { onDragStart: jest.fn(), onDragEnd: jest.fn(), onLoadError: jest.fn() };
  render(
    <map.View
      camera={{ center: POSITION, zoom: 15 }}
      padding={{ top: 90, bottom: 300 }}
      animationDurationMs={600}
      isInteractive
      {...callbacks}
      {...overrides}
    />,
  );
  return callbacks;
}

function moveCamera(center: [number, number], isGestureActive: boolean) {
  getProps(Mapbox.MapView).onCameraChanged({
    properties: { center },
    gestures: { isGestureActive },
  });
}

it('sets the token and disables telemetry', async () => {
  createMapAdapter('pk.test');
  await jest.runAllTimersAsync();

  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('centers the camera in the padded area', () => {
  renderMap();

  expect(getProps(Mapbox.Camera)).toMatchObject({
    centerCoordinate: [73.05, 33.7],
    zoomLevel: 15,
    padding: { paddingTop: 90, paddingBottom: 300 },
  });
});

it('does not animate the camera while the user drags the map', () => {
  renderMap({ camera: null });

  expect(getProps(Mapbox.Camera).animationDuration).toBe(0);
});

it('keeps the logo and the attribution above the sheet', () => {
  renderMap();

  const { logoPosition, attributionPosition } = getProps(Mapbox.MapView);
  expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(300);
});

it('reports one drag, which ends where the inertia stops', () => {
  const { onDragStart, onDragEnd } = renderMap();

  moveCamera([73.1, 33.8], true);
  moveCamera([73.2, 33.9], false);
  jest.advanceTimersByTime(DRAG_END_DELAY_MS);

  expect(onDragStart).toHaveBeenCalledTimes(1);
  expect(onDragEnd.mock.calls).toEqual([[{ lat: 33.9, lng: 73.2 }]]);
});

it('does not report a camera animation as a drag', () => {
  const { onDragEnd } = renderMap();

  moveCamera([73.1, 33.8], false);
  jest.advanceTimersByTime(DRAG_END_DELAY_MS);

  expect(onDragEnd).not.toHaveBeenCalled();
});

it('reports a style that fails to load', () => {
  const { onLoadError } = renderMap();

  getProps(Mapbox.MapView).onMapLoadingError();

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('ignores a tile that fails after the style has loaded', () => {
  const { onLoadError } = renderMap();

  getProps(Mapbox.MapView).onDidFinishLoadingStyle();
  getProps(Mapbox.MapView).onMapLoadingError();

  expect(onLoadError).not.toHaveBeenCalled();
});

it('anchors a marker at its position', () => {
  render(
    <map.Marker position={POSITION} anchor="bottom">
      <View />
    </map.Marker>,
  );

  expect(getProps(Mapbox.MarkerView)).toMatchObject({
    coordinate: [73.05, 33.7],
    anchor: { x: 0.5, y: 1 },
  });
});

it('draws a dotted line through its points', () => {
  render(<map.Line points={[POSITION, { lat: 34, lng: 74 }]} color="black" width={3} isDotted />);

  expect(getProps(Mapbox.ShapeSource).shape.coordinates).toEqual([
    [73.05, 33.7],
    [74, 34],
  ]);
  expect(getProps(Mapbox.LineLayer).style).toHaveProperty('lineDasharray');
});
