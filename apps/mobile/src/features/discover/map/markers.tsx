import type { Cluster, Pin } from '@halal/contracts/discover';
import type { Coordinates } from '@halal/domain/distance';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../device/services.ts';
import { formatCount, formatQuantity } from '../../../ui/format.ts';
import { MarkerCircle } from '../../../ui/marker-circle.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, useColors } from '../../../ui/theme.ts';
import { CATEGORY_STYLES } from '../../businesses/categories.ts';
import { CategoryPin } from '../../businesses/category-pin.tsx';

const POSITION_COLOR = '#2F7BF6';

export type PinSize = 'dot' | 'normal' | 'selected';

/** The position marker lies beneath all of them. */
const Z_INDEXES: Record<PinSize, number> = { dot: 1, normal: 2, selected: 3 };

function formatMarkerCount(count: number): string {
  return count < 10_000 ? formatCount(count) : `${formatCount(Math.round(count / 1000))}k`;
}

function CountBubble({ count }: { count: number }): ReactNode {
  return (
    <MarkerCircle size={28 + 6 * Math.min(String(count).length, 4)} color={useColors().hero}>
      <Text variant="tag" color="onHero" maxFontSizeMultiplier={1}>
        {formatMarkerCount(count)}
      </Text>
    </MarkerCircle>
  );
}

interface StackMarkerProps extends Omit<Pin, 'id'> {
  stackKey: string;
  pinCount: number;
  size: PinSize;
  onSelect: (stackKey: string) => void;
}

function StackShape({ category, pinCount, size }: Pick<StackMarkerProps, 'category' | 'pinCount' | 'size'>): ReactNode {
  const { onHero } = useColors();
  if (size === 'dot') {
    return (
      <View
        style={[
          styles.circle,
          styles.pinDot,
          { backgroundColor: CATEGORY_STYLES[category].color, borderColor: onHero },
        ]}
      />
    );
  }
  return pinCount > 1 ? (
    <CountBubble count={pinCount} />
  ) : (
    <CategoryPin category={category} isSelected={size === 'selected'} />
  );
}

/** Its props are primitives, so a new viewport response re-renders only the markers that changed. */
export const StackMarker = memo(function StackMarkerView({
  stackKey,
  name,
  category,
  lat,
  lng,
  pinCount,
  size,
  onSelect,
}: StackMarkerProps): ReactNode {
  const { Marker } = useServices().map;
  return (
    <Marker
      key={`${category} ${pinCount} ${size}`}
      lat={lat}
      lng={lng}
      zIndex={Z_INDEXES[size]}
      accessibilityLabel={
        pinCount > 1 ? `${pinCount} places at this address` : `${name}, ${CATEGORY_STYLES[category].label}`
      }
      onPress={() => onSelect(stackKey)}
    >
      <StackShape category={category} pinCount={pinCount} size={size} />
    </Marker>
  );
});

export function ClusterMarker({ cluster, onPress }: { cluster: Cluster; onPress: () => void }): ReactNode {
  const { Marker } = useServices().map;
  return (
    <Marker
      lat={cluster.lat}
      lng={cluster.lng}
      zIndex={Z_INDEXES.normal}
      accessibilityLabel={`${formatQuantity(cluster.businessCount, 'place')}, zoom in`}
      onPress={onPress}
    >
      <CountBubble count={cluster.businessCount} />
    </Marker>
  );
}

/** Drawn from the last reading. The map's own location dot would keep reading in other tabs. */
export function PositionMarker({ position }: { position: Coordinates }): ReactNode {
  const { Marker } = useServices().map;
  const { onHero } = useColors();
  return (
    <Marker lat={position.lat} lng={position.lng} accessibilityLabel="Your location">
      <View style={[styles.centered, styles.halo]}>
        <View style={[styles.circle, styles.positionDot, { borderColor: onHero }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADIUS.pill, borderWidth: 2 },
  pinDot: { width: 14, height: 14 },
  halo: { width: 36, height: 36, borderRadius: RADIUS.pill, backgroundColor: `${POSITION_COLOR}38` },
  positionDot: { width: 18, height: 18, borderWidth: 3, backgroundColor: POSITION_COLOR },
});
