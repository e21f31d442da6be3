import { toRadians, type Coordinates } from '@halal/domain/distance';
import type { MapRegion } from '@halal/mobile/src/device/map.ts';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** An equirectangular view: a center, and the pixels that one degree of latitude covers. */
export interface Camera extends Coordinates {
  scale: number;
}

function getLngScale(camera: Camera): number {
  return camera.scale * Math.cos(toRadians(camera.lat));
}

function wrapLongitude(lng: number): number {
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function fitRegion(region: MapRegion, size: Size): Camera {
  const widthScale = size.width / (region.lngDelta * Math.cos(toRadians(region.lat)));
  return { lat: region.lat, lng: region.lng, scale: Math.min(size.height / region.latDelta, widthScale) };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  return {
    lat: camera.lat,
    lng: camera.lng,
    latDelta: size.height / camera.scale,
    lngDelta: size.width / getLngScale(camera),
  };
}

/** Returns the offset of `position` from the center of the view, in pixels. */
export function projectPosition(camera: Camera, position: Coordinates): Point {
  return {
    x: wrapLongitude(position.lng - camera.lng) * getLngScale(camera),
    y: (camera.lat - position.lat) * camera.scale,
  };
}

export function unprojectPoint(camera: Camera, { x, y }: Point): Coordinates {
  return {
    lat: Math.max(-80, Math.min(80, camera.lat - y / camera.scale)),
    lng: wrapLongitude(camera.lng + x / getLngScale(camera)),
  };
}
