export const EARTH_RADIUS_METERS = 6_371_000;

/** Three decimals are about 110 m: enough for "nearby", too coarse to identify a home. */
const COORDINATE_SCALE = 1000;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(lng * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

export function roundBoundingBoxOutward(box: BoundingBox): BoundingBox {
  return {
    west: Math.floor(box.west * COORDINATE_SCALE) / COORDINATE_SCALE,
    south: Math.floor(box.south * COORDINATE_SCALE) / COORDINATE_SCALE,
    east: Math.ceil(box.east * COORDINATE_SCALE) / COORDINATE_SCALE,
    north: Math.ceil(box.north * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}
