import type { Coordinates } from '@patrol/domain/rules/distance';
import type { ComponentType, ReactElement } from 'react';

export type MapBounds = [west: number, south: number, east: number, north: number];

/** The side of the square at a marker's `anchor` edge whose centre lies on the coordinates. */
export const MARKER_SIZE = 44;
export const MARKER_OFFSETS: Record<MapMarker['anchor'], [x: number, y: number]> = {
  top: [0, -MARKER_SIZE / 2],
  bottom: [0, MARKER_SIZE / 2],
};

export const MAX_LABEL_WIDTH = 184;
/** Keeps the outermost markers and their labels inside the map. */
export const FIT_PADDING = { top: 52, right: MAX_LABEL_WIDTH / 2, bottom: 56, left: MAX_LABEL_WIDTH / 2 };

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  content: ReactElement;
  anchor: 'top' | 'bottom';
  zIndex: number;
  onPress?(): void;
}

export interface MapViewProps {
  /** Without a style, or with one that fails to load, the map is filled with `backgroundColor`. */
  styleUrl: string | null;
  backgroundColor: string;
  /** The camera fits these bounds whenever their values change. Null leaves it where it is. */
  bounds: MapBounds | null;
  markers: MapMarker[];
  /** Rendered instead of the map on a device that cannot draw one. */
  fallback: ReactElement;
  onUserMove(): void;
  onZoomChange(zoom: number): void;
  onPressMap?(coordinates: Coordinates): void;
}

export interface Maps {
  MapView: ComponentType<MapViewProps>;
}

/** A MapLibre style that needs no network. */
export function createPlainStyle(backgroundColor: string) {
  const layer = { id: 'background', type: 'background' as const, paint: { 'background-color': backgroundColor } };
  return { version: 8 as const, sources: {}, layers: [layer] };
}
