import { useEffect } from 'react';
import { View } from 'react-native';

import type { Coordinates, MapAdapter, MapViewProps } from '../src/services/mapAdapter';

/** Renders marker content as plain views. The controls act on the map that rendered last. */
export function createFakeMap() {
  const mountedMaps = new Set<MapViewProps>();

  function getProps(): MapViewProps {
    const props = [...mountedMaps].at(-1);
    if (!props) {
      throw new Error('no map view is mounted');
    }
    return props;
  }

  function FakeMapView(props: MapViewProps) {
    useEffect(() => {
      mountedMaps.add(props);
      return () => void mountedMaps.delete(props);
    }, [props]);
    return <View>{props.children}</View>;
  }

  return {
    View: FakeMapView,
    Marker: jest.fn<React.ReactElement, [React.ComponentProps<MapAdapter['Marker']>]>(
      ({ children }) => children,
    ),
    Line: jest.fn<null, [React.ComponentProps<MapAdapter['Line']>]>(() => null),
    downloadOfflineTiles: jest.fn(async (_center: Coordinates) => {}),
    getCamera: () => getProps().camera,
    dragTo(center: Coordinates) {
      getProps().onDragStart();
      getProps().onDragEnd(center);
    },
    failToLoad: () => getProps().onLoadError(),
  };
}
