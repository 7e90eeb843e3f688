import type { Coordinates } from '@patrol/domain/rules/distance';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker extends Coordinates {
  id: string;
  content: ReactElement;
  onPress?(): void;
}

export interface MapViewProps {
  styleUrl: string | null;
  markers: MapMarker[];
  onPressMap?(coordinates: Coordinates): void;
}

export interface Maps {
  MapView: ComponentType<MapViewProps>;
}
