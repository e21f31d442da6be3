import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import NativeMapView, {
  Marker as NativeMarker,
  type BoundingBox,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type { MapRegion, MapService, MapViewProps, MarkerProps } from '../map.ts';
import { appStatus } from './app-status.ts';

const LOAD_TIMEOUT_MS = 15_000;
const MOVE_DURATION_MS = 350;
const MARKER_DRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google's own business pins would be mistaken for halal listings. */
const GOOGLE_MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

function toNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  // Android reports a negative span when the view crosses the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

function convertBoundsToRegion({ northEast, southWest }: BoundingBox): MapRegion {
  const latDelta = northEast.latitude - southWest.latitude;
  const lngDelta = (northEast.longitude - southWest.longitude + 360) % 360;
  return { lat: southWest.latitude + latDelta / 2, lng: southWest.longitude + lngDelta / 2, latDelta, lngDelta };
}

function MapView({ ref, initialRegion, onRegionChange, onPress, onLoadFailure, children }: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // A map in the background loads nothing.
  const isActive = useSyncExternalStore(appStatus.subscribe, appStatus.getValue) === 'active';
  const colorScheme = useColorScheme();

  useImperativeHandle(
    ref,
    () => ({
      moveToRegion: (region) => mapRef.current?.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS),
    }),
    [],
  );

  // The library has no event for failed tiles, so a map that does not load in time counts as failed.
  const reportFailure = useEffectEvent(() => onLoadFailure?.());
  const isLoadExpected = !isLoaded && isActive && onLoadFailure !== undefined;
  useEffect(() => {
    if (!isLoadExpected) return undefined;
    const timer = setTimeout(() => reportFailure(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoadExpected]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  // Apple Maps fires neither `onMapLoaded` nor an event for its first region, which is larger than `initialRegion`.
  async function handleAppleMapReady(): Promise<void> {
    setIsLoaded(true);
    const bounds = await mapRef.current?.getMapBoundaries().catch(() => undefined);
    if (bounds) onRegionChange?.(convertBoundsToRegion(bounds));
  }
  const loadHandler =
    Platform.OS === 'ios' ? { onMapReady: handleAppleMapReady } : { onMapLoaded: () => setIsLoaded(true) };

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
      customMapStyle={GOOGLE_MAP_STYLE}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onRegionChange?.(toMapRegion(region))}
      onPress={handlePress}
      {...loadHandler}
    >
      {children}
    </NativeMapView>
  );
}

function Marker({ lat, lng, accessibilityLabel, zIndex, onPress, children }: MarkerProps): ReactNode {
  // While it tracks changes, Google Maps redraws a marker's bitmap on every frame.
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NativeMarker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isDrawing}
      stopPropagation
      onPress={onPress}
    >
      {/* Both platforms size and center a marker by its first native child, so that child must not be flattened.
          It also carries the label, because iOS never mounts the marker's own view. */}
      <View collapsable={false} accessible role={onPress ? 'button' : 'img'} aria-label={accessibilityLabel}>
        {children}
      </View>
    </NativeMarker>
  );
}

export const map: MapService = { MapView, Marker };
