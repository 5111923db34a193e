import type { Coordinates } from '@hereabouts/shared/geo';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  color: string;
}

/** The map fills its parent, and moves its camera when `center` or `radiusM` changes value. */
export interface MapViewProps {
  label: string;
  center: Coordinates;
  /** The distance from `center` that must be visible. */
  radiusM: number;
  pins: MapPin[];
  colorScheme: 'light' | 'dark';
  showsUserLocation: boolean;
  onPinPress?: (pinId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
}
