import type { Coordinates } from '@patrol/domain/rules/distance';
import type { IconName } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

export interface Marker extends Coordinates {
  id: string;
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
}

interface MarkerMapProps {
  markers: Marker[];
  height?: number;
  /** Makes the map a coordinate picker. */
  onPressMap?(coordinates: Coordinates): void;
}

export function MarkerMap(_props: MarkerMapProps) {
  return null;
}
