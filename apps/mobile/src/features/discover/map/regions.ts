import type { Pin } from '@halal/contracts/discover';
import { toRadians, type BoundingBox, type Coordinates } from '@halal/domain/distance';
import type { MapRegion } from '../../../device/map.ts';

/** Four decimals are about 11 m: pins closer than that overlap at every zoom level. */
const STACK_DECIMAL_COUNT = 4;

function wrapLongitude(lng: number): number {
  if (lng > 180) return lng - 360;
  return lng < -180 ? lng + 360 : lng;
}

export function toBoundingBox({ lat, lng, latDelta, lngDelta }: MapRegion): BoundingBox {
  const south = Math.max(-90, lat - latDelta / 2);
  const north = Math.min(90, lat + latDelta / 2);
  if (lngDelta >= 359) return { west: -180, south, east: 180, north };
  return { west: wrapLongitude(lng - lngDelta / 2), south, east: wrapLongitude(lng + lngDelta / 2), north };
}

function getStackKey({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(STACK_DECIMAL_COUNT)},${lng.toFixed(STACK_DECIMAL_COUNT)}`;
}

/** Groups pins that share a position. */
export function stackPins(pins: Pin[]): Map<string, [Pin, ...Pin[]]> {
  const stacks = new Map<string, [Pin, ...Pin[]]>();
  for (const pin of pins) {
    const stack = stacks.get(getStackKey(pin));
    if (stack) stack.push(pin);
    else stacks.set(getStackKey(pin), [pin]);
  }
  return stacks;
}

/** About this many pins fit side by side across the map. */
const PINS_PER_VIEW_WIDTH = 13;

/** Returns the width of a pin in degrees of longitude, in steps, so that a pan does not change it. */
export function getPinSpacing({ lngDelta }: MapRegion): number {
  return 2 ** (Math.round(2 * Math.log2(lngDelta / PINS_PER_VIEW_WIDTH)) / 2);
}

/** Returns the distance on the map, in degrees of longitude. The projection stretches latitudes away from the equator. */
function getMapDistance(from: Coordinates, to: Coordinates): number {
  return Math.hypot((to.lat - from.lat) / Math.cos(toRadians(from.lat)), wrapLongitude(to.lng - from.lng));
}

/** Returns the key of the stack nearest to `position`, or null if none is within `radiusDegrees` of longitude. */
export function findNearestStack(
  stacks: Map<string, [Pin, ...Pin[]]>,
  position: Coordinates,
  radiusDegrees: number,
): string | null {
  const [nearest] = [...stacks]
    .map(([key, [pin]]) => ({ key, distance: getMapDistance(position, pin) }))
    .sort((first, second) => first.distance - second.distance);
  return nearest && nearest.distance <= radiusDegrees ? nearest.key : null;
}

/** Returns the keys of the stacks that would overlap an earlier one, and are therefore drawn as dots. */
export function findCrowdedStacks(stacks: Map<string, [Pin, ...Pin[]]>, spacingDegrees: number): Set<string> {
  const crowdedKeys = new Set<string>();
  const fullSizePins: Pin[] = [];
  // Ordering by id keeps the same pins at full size while the map pans.
  for (const [key, [pin]] of [...stacks].sort(([, [first]], [, [second]]) => (first.id < second.id ? -1 : 1))) {
    const isCrowded = fullSizePins.some((other) => getMapDistance(pin, other) < spacingDegrees);
    if (isCrowded) crowdedKeys.add(key);
    else fullSizePins.push(pin);
  }
  return crowdedKeys;
}
