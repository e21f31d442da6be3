import type { Coordinates } from '@halal/domain/distance';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapRegion extends Coordinates {
  /** The visible span, in degrees. */
  latDelta: number;
  lngDelta: number;
}

export function createRegion({ lat, lng }: Coordinates, spanDegrees: number): MapRegion {
  return { lat, lng, latDelta: spanDegrees, lngDelta: spanDegrees };
}

export interface MapHandle {
  moveToRegion: (region: MapRegion) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  /** Fires with the first visible region, and when a pan, a zoom or `moveToRegion` ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** Fires for a tap outside every marker. */
  onPress?: (position: Coordinates) => void;
  /** The load timeout runs only while this is set. Omit it while the map is hidden, when it loads nothing. */
  onLoadFailure?: () => void;
  /** `Marker` elements. */
  children?: ReactNode;
}

export interface MarkerProps extends Coordinates {
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Centered on the position. The map draws it once, so a new appearance needs a new `key`. */
  children: ReactNode;
}

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
}
