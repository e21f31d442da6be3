import type { Coordinates } from '@halal/domain/distance';
import { useIsFocused } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createRegion, type MapHandle } from '../../../device/map.ts';
import { useServices } from '../../../device/services.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { MIN_TOUCH_SIZE } from '../../../ui/theme.ts';
import { LocationBanner } from '../location-banner.tsx';
import { locateUser, type Origin } from '../origin.ts';
import { useViewport } from '../queries.ts';
import { getDiscoverStore, useDiscoverState } from '../store.ts';
import { ViewSwitch } from '../view-switch.tsx';
import { ClusterMarker, PositionMarker, StackMarker, type PinSize } from './markers.tsx';
import { PreviewCard } from './preview-card.tsx';
import { findCrowdedStacks, findNearestStack, getPinSpacing, stackPins, toBoundingBox } from './regions.ts';
import { ViewportNotice } from './viewport-notice.tsx';

const NEIGHBORHOOD_SPAN_DEGREES = 0.02;
const CITY_SPAN_DEGREES = 0.08;
const MAX_SPAN_DEGREES = 90;
const ZOOM_FACTOR = 4;

interface DiscoverMapProps {
  origin: Origin;
  /** The closest business that matches the filters. */
  nearest: Coordinates | undefined;
  /** While false the map stays mounted, and so keeps its region. */
  isShown: boolean;
}

export function DiscoverMap({ origin, nearest, isShown }: DiscoverMapProps): ReactNode {
  const services = useServices();
  const { MapView } = services.map;
  const position = useDiscoverState((state) => state.position);
  const setMapFailed = useDiscoverState((state) => state.setMapFailed);
  const isFocused = useIsFocused();
  const { width: mapWidth } = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const originSpan = origin.cityName ? CITY_SPAN_DEGREES : NEIGHBORHOOD_SPAN_DEGREES;
  const [initialRegion] = useState(() => createRegion(origin, originSpan));
  const [region, setRegion] = useState(initialRegion);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const viewport = useViewport(toBoundingBox(region));
  const stacks = useMemo(() => stackPins(viewport.data?.pins ?? []), [viewport.data]);
  const pinSpacing = getPinSpacing(region);
  const crowdedKeys = useMemo(() => findCrowdedStacks(stacks, pinSpacing), [stacks, pinSpacing]);
  const selectedStack = selectedKey === null ? undefined : stacks.get(selectedKey);
  const visibleSpan = Math.min(region.latDelta, region.lngDelta);

  function getPinSize(stackKey: string): PinSize {
    if (stackKey === selectedKey) return 'selected';
    return crowdedKeys.has(stackKey) ? 'dot' : 'normal';
  }

  // A marker's press does not say where it was touched, so a large frame around a dot would take its neighbors' taps.
  // A press on the map does, which gives each dot a full-size touch target in which the nearest one wins.
  function selectNearestStack(pressPosition: Coordinates): void {
    const degreesPerPoint = region.lngDelta / mapWidth;
    setSelectedKey(findNearestStack(stacks, pressPosition, (MIN_TOUCH_SIZE / 2) * degreesPerPoint));
  }

  function moveTo(center: Coordinates, spanDegrees: number): void {
    mapRef.current?.moveToRegion(createRegion(center, Math.min(spanDegrees, MAX_SPAN_DEGREES)));
  }

  async function recenter(): Promise<void> {
    if (position) await locateUser(services);
    moveTo(getDiscoverStore(services).getState().position ?? origin, originSpan);
  }

  return (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        onRegionChange={setRegion}
        onPress={selectNearestStack}
        onLoadFailure={isShown && isFocused ? () => setMapFailed(true) : undefined}
      >
        {[...stacks].map(([key, [{ name, category, lat, lng }, ...otherPins]]) => (
          <StackMarker
            key={key}
            stackKey={key}
            name={name}
            category={category}
            lat={lat}
            lng={lng}
            pinCount={otherPins.length + 1}
            size={getPinSize(key)}
            onSelect={setSelectedKey}
          />
        ))}
        {viewport.data?.clusters.map((cluster) => (
          <ClusterMarker
            key={`${cluster.lat},${cluster.lng},${cluster.businessCount}`}
            cluster={cluster}
            onPress={() => moveTo(cluster, visibleSpan / ZOOM_FACTOR)}
          />
        ))}
        {position && <PositionMarker position={position} />}
      </MapView>
      {isShown && (
        <Column gap={10} style={styles.controls}>
          <Row style={styles.buttons}>
            <ViewSwitch target="list" />
            <View style={styles.recenter}>
              <IconButton
                icon={LocateFixed}
                variant="floating"
                accessibilityLabel="Recenter the map"
                onPress={recenter}
              />
            </View>
          </Row>
          <ViewportNotice
            viewport={viewport}
            onShowNearest={nearest && (() => moveTo(nearest, NEIGHBORHOOD_SPAN_DEGREES))}
            onZoomOut={() => moveTo(region, visibleSpan * ZOOM_FACTOR)}
          />
          {selectedStack ? <PreviewCard pins={selectedStack} /> : <LocationBanner cityName={origin.cityName} />}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  // The bottom margin leaves the map provider's logo and legal link visible.
  controls: { position: 'absolute', start: 12, end: 12, bottom: 28, pointerEvents: 'box-none' },
  buttons: { justifyContent: 'center', pointerEvents: 'box-none' },
  recenter: { position: 'absolute', end: 4 },
});
