import type { BoundingBox } from '@halal/domain/distance';
import type { Knex } from 'knex';
import type { Database } from '../../infrastructure/database.ts';

export function getLngSpan({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

/** Returns the longer side of `box` in degrees. */
export function getSpan(box: BoundingBox): number {
  return Math.max(getLngSpan(box), box.north - box.south);
}

/** Returns one or two boxes that cover `box` and do not cross the antimeridian. */
export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

/** The condition that a row's `lat` and `lng` lie in one of `boxes`, edges included. */
export function buildBoxesCondition(database: Database, boxes: BoundingBox[]): Knex.Raw {
  const conditions = boxes.map(() => 'point(lng, lat) <@ cast(? as box)');
  const boxLiterals = boxes.map(({ west, south, east, north }) => `(${west},${south}),(${east},${north})`);
  return database.raw(`(${conditions.join(' or ')})`, boxLiterals);
}
