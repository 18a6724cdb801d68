import type { ComponentType, ReactElement, ReactNode } from 'react';

export type Coordinates = { lat: number; lng: number };

/** Distances in points from the edges of the map view. */
export type MapPadding = { top: number; bottom: number };

export type MapCamera = { center: Coordinates; zoom: number };

export type MapViewProps = {
  /** The map moves when this object changes. Null leaves it where the user dragged it. */
  camera: MapCamera | null;
  /** The area that controls and sheets cover. The camera's center is that of the remainder. */
  padding: MapPadding;
  animationDurationMs: number;
  isInteractive: boolean;
  onDragStart: () => void;
  /** Receives the camera's center after a gesture, never after a change of `camera`. */
  onDragEnd: (center: Coordinates) => void;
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

/** Dash and gap lengths in line widths. With round caps, a dash this short is a dot. */
export const DOTTED_LINE_PATTERN = [0.1, 2.2];

export type MapAdapter = {
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  /** Stores the tiles around `center` for offline use, unless they are already stored. */
  downloadOfflineTiles: (center: Coordinates) => Promise<void>;
};
