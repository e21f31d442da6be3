import type { Pin } from '@halal/contracts/discover';
import type { BoundingBox, Coordinates } from '@halal/domain/distance';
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
