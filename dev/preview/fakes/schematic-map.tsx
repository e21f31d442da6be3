import type { MapService, MapViewProps, MarkerProps } from '@halal/mobile/src/device/map.ts';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
  type WheelEvent,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FakeDevice } from './fake-device.ts';
import {
  fitRegion,
  getVisibleRegion,
  projectPosition,
  unprojectPoint,
  type Camera,
  type Size,
} from './map-projection.ts';
import { SchematicTiles } from './schematic-tiles.tsx';

const IDLE_DELAY_MS = 120;
const MIN_SCALE = 4;
const MAX_SCALE = 1_000_000;
const WHEEL_PIXELS_PER_DOUBLING = 300;
const DRAG_THRESHOLD_PIXELS = 4;

const CameraContext = createContext<Camera>({ lat: 0, lng: 0, scale: MIN_SCALE });

function Marker({ lat, lng, accessibilityLabel, zIndex, onPress, children }: MarkerProps): ReactNode {
  const { x, y } = projectPosition(use(CameraContext), { lat, lng });
  function handleClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress?.();
  }
  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={handleClick}
      style={{
        position: 'absolute',
        left: '50%',
        top: '50%',
        zIndex,
        translate: `calc(${x}px - 50%) calc(${y}px - 50%)`,
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      {children}
    </div>
  );
}

function MapCanvas({
  ref,
  size,
  initialRegion,
  onRegionChange,
  onPress,
  children,
}: MapViewProps & { size: Size }): ReactNode {
  const [camera, setCamera] = useState(() => fitRegion(initialRegion, size));
  const dragDistanceRef = useRef(0);
  useImperativeHandle(ref, () => ({ moveToRegion: (region) => setCamera(fitRegion(region, size)) }), [size]);

  const reportRegion = useEffectEvent((idleCamera: Camera) => onRegionChange?.(getVisibleRegion(idleCamera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function panCamera({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons !== 1) return;
    dragDistanceRef.current += Math.hypot(movementX, movementY);
    setCamera((current) => ({ ...current, ...unprojectPoint(current, { x: -movementX, y: -movementY }) }));
  }

  function zoomCamera({ deltaY }: WheelEvent): void {
    const factor = 2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING);
    setCamera((current) => ({ ...current, scale: Math.max(MIN_SCALE, Math.min(MAX_SCALE, current.scale * factor)) }));
  }

  function reportPress({ currentTarget, clientX, clientY }: MouseEvent): void {
    if (dragDistanceRef.current > DRAG_THRESHOLD_PIXELS) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress?.(unprojectPoint(camera, { x: clientX - left - size.width / 2, y: clientY - top - size.height / 2 }));
  }

  return (
    <div
      data-testid="map"
      onPointerDown={() => (dragDistanceRef.current = 0)}
      onPointerMove={panCamera}
      onWheel={zoomCamera}
      onClick={reportPress}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        touchAction: 'none',
        userSelect: 'none',
        cursor: 'grab',
      }}
    >
      <SchematicTiles camera={camera} size={size} />
      <CameraContext value={camera}>{children}</CameraContext>
    </div>
  );
}

/** A map for the browser that pans by dragging and zooms with the wheel, and draws the app's own markers. */
export function createSchematicMap(device: FakeDevice): MapService {
  function MapView(props: MapViewProps): ReactNode {
    const [size, setSize] = useState<Size | null>(null);
    const isFailing = useStore(device, (state) => state.isMapFailing);
    const reportFailure = useEffectEvent(() => props.onLoadFailure?.());
    useEffect(() => {
      if (isFailing) reportFailure();
    }, [isFailing]);

    return (
      // A screen that another one covers has a width of 0.
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        {size && <MapCanvas {...props} size={size} />}
      </View>
    );
  }
  return { MapView, Marker };
}
