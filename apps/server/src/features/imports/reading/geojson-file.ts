import { queryNumberSchema } from '@halal/contracts/common';
import type { Coordinates } from '@halal/domain/distance';
import { z } from 'zod';
import { mapColumns, readFields } from './fields.ts';
import { ImportFileError, type SourceFile, type SourceRecord } from './source-file.ts';

const MAX_COORDINATE_DEPTH = 3;

const propertiesSchema = z.record(z.string(), z.unknown());

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: propertiesSchema.nullish(),
  geometry: z.object({ coordinates: z.array(z.unknown()).optional() }).nullish(),
});

const documentSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

// Files converted from spreadsheets have their numbers as text.
const degreesSchema = z.union([z.number(), queryNumberSchema]);
const positionsSchema = z.array(z.tuple([degreesSchema, degreesSchema], z.unknown())).min(1);

function parseFeatures(text: string): unknown[] {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new ImportFileError(`The file is not valid JSON (${String(error)}).`);
  }
  const features = documentSchema.safeParse(document).data;
  if (!features) throw new ImportFileError('The file is JSON but not GeoJSON. Expected a FeatureCollection.');
  return features;
}

function getMidpoint(values: number[]): number {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return (min + max) / 2;
}

/** Returns a point's position, or the center of the box around a line or polygon. */
function getCenter(coordinates: unknown[]): Coordinates | undefined {
  for (let depth = 0; depth <= MAX_COORDINATE_DEPTH; depth++) {
    const positions = positionsSchema.safeParse([coordinates].flat(depth)).data;
    if (positions) {
      return { lng: getMidpoint(positions.map(([lng]) => lng)), lat: getMidpoint(positions.map(([, lat]) => lat)) };
    }
  }
  return undefined;
}

/** Returns the feature's values by name, or null when it is not an object. */
function flattenFeature(rawFeature: unknown): Map<string, unknown> | null {
  const feature = featureSchema.safeParse(rawFeature).data;
  if (!feature) return null;

  // Some exporters nest the OpenStreetMap tags.
  const { tags, ...properties } = feature.properties ?? {};
  const nestedTags = propertiesSchema.safeParse(tags).data;
  const center = getCenter(feature.geometry?.coordinates ?? []);
  const id = properties['@id'] ?? properties.id ?? feature.id;
  return new Map(Object.entries({ ...properties, ...nestedTags, ...center, id }));
}

function toText(value: unknown): string | undefined {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(';');
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return typeof value === 'string' ? value : undefined;
}

export function readGeoJsonFile(text: string): SourceFile {
  const features = parseFeatures(text).map(flattenFeature);
  const propertyNames = features.flatMap((feature) => [...(feature?.keys() ?? [])]);
  // The geometry takes precedence over properties that repeat it.
  const columnNames = [...new Set(['id', 'lat', 'lng', ...propertyNames])].filter((name) => name !== '@id');
  const mapping = mapColumns(columnNames);
  const records = features.values().map((feature, index): SourceRecord => {
    const rowNumber = index + 1;
    if (!feature) return { rowNumber, fields: {}, syntaxError: 'not a GeoJSON feature' };

    const fields = readFields(mapping, (columnIndex) => toText(feature.get(columnNames[columnIndex] ?? '')));
    const syntaxError = fields.lat === undefined ? 'geometry.coordinates is missing or not numeric' : undefined;
    return { rowNumber, fields, syntaxError };
  });
  return { columnNames, records };
}
