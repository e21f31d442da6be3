import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import NativeMapView, { Marker as NativeMarker, type MapPressEvent, type Region } from 'react-native-maps';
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
  useEffect(() => {
    if (isLoaded || !isActive) return undefined;
    const timer = setTimeout(() => reportFailure(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isActive]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  // Apple Maps never fires `onMapLoaded`.
  const markLoaded = (): void => setIsLoaded(true);
  const loadHandler = Platform.OS === 'ios' ? { onMapReady: markLoaded } : { onMapLoaded: markLoaded };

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
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? 'button' : 'image'}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </NativeMarker>
  );
}

export const map: MapService = { MapView, Marker };
