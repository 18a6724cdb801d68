import type { ComponentType, ReactElement, ReactNode } from 'react';

export type Coordinates = { lat: number; lng: number };

/** Distances in points from the edges of the map view. */
export type MapPadding = { top: number; bottom: number; horizontal: number };

/** The camera moves when this value changes; in between, the user's gestures are kept. */
export type MapCamera =
  | { type: 'center'; center: Coordinates; zoom: number }
  | { type: 'fit'; points: readonly Coordinates[] };

export type MapViewProps = {
  /** Compared by identity, so pass a memoized value. */
  camera: MapCamera;
  /** The area that controls and sheets cover. The camera frames the remainder. */
  padding: MapPadding;
  isInteractive: boolean;
  isAnimated: boolean;
  onDragStart?: () => void;
  /** Receives the center of the padded area after a gesture, never after a camera change. */
  onDragEnd?: (center: Coordinates) => void;
  onLoadError: () => void;
  /** `Marker` and `Line` elements. */
  children?: ReactNode;
};

export type MapMarkerProps = {
  position: Coordinates;
  /** The part of the child that is placed on `position`. */
  anchor: 'center' | 'top' | 'bottom';
  children: ReactElement;
};

export type MapLineProps = {
  points: readonly Coordinates[];
  color: string;
  width: number;
  isDotted: boolean;
};

export type MapAdapter = {
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  /** Stores the tiles around `center` for offline use, unless they are already stored. */
  downloadOfflineTiles: (center: Coordinates) => Promise<void>;
};
