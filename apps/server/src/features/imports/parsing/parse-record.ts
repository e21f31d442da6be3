import type { ImportOptions } from '@halal/contracts/admin-imports';
import { addressSchema, businessNameSchema, MAX_CUISINE_COUNT, MAX_CUISINE_LENGTH } from '@halal/contracts/businesses';
import { normalizeCuisines } from '@halal/domain/cuisines';
import type { Coordinates } from '@halal/domain/distance';
import { z } from 'zod';
import type { BusinessChanges } from '../../businesses/writes.ts';
import type { FieldName, FieldValues } from '../reading/fields.ts';
import type { SourceRecord } from '../reading/source-file.ts';
import { parseDate } from './dates.ts';
import { parseHours } from './hours.ts';
import { InvalidValueError, quoteValue } from './invalid-value-error.ts';
import {
  findCategory,
  formatAddress,
  parseBoolean,
  parseCoordinate,
  parseHalalClaim,
  parseMenuScope,
  parsePhone,
  parseWebsite,
  parseWithSchema,
} from './values.ts';

/** The `source` of OpenStreetMap ids. No `--source` can equal it, since that cannot be empty. */
export const GLOBAL_SOURCE = '';

const OSM_ID_PATTERN = /^(?:https?:\/\/(?:www\.)?(?:openstreetmap|osm)\.org\/)?(node|way|relation)\/(\d+)$/;

const shortTextSchema = z.string().max(120);

export interface SourceKey {
  source: string;
  source_id: string;
}

export interface ParsedRow extends Coordinates {
  rowNumber: number;
  name: string;
  sourceKey: SourceKey | null;
  isHalal: boolean;
  /** What the row states, without option defaults. A blank field is undefined. */
  columns: BusinessChanges;
  hasUnknownHours: boolean;
  /** Values that were left out, for the report. */
  warnings: string[];
}

function parseField<Value>(fields: FieldValues, field: FieldName, parse: (text: string) => Value): Value | undefined {
  const text = fields[field];
  try {
    return text === undefined ? undefined : parse(text);
  } catch (error) {
    if (error instanceof InvalidValueError) error.message = `${field}=${error.message}`;
    throw error;
  }
}

function parseRequiredField<Value>(fields: FieldValues, field: FieldName, parse: (text: string) => Value): Value {
  const value = parseField(fields, field, parse);
  if (value === undefined) throw new InvalidValueError(`${field} is blank`);
  return value;
}

const parseShortText = (text: string): string => parseWithSchema(shortTextSchema, text);

function parseCuisines(text: string): string[] | undefined {
  const cuisines = normalizeCuisines([text]).filter((cuisine) => cuisine.length <= MAX_CUISINE_LENGTH);
  return cuisines.length > 0 ? cuisines.slice(0, MAX_CUISINE_COUNT) : undefined;
}

function parseWeek(text: string): BusinessChanges['hours'] {
  const hours = parseHours(text);
  if (!hours) throw new InvalidValueError(`${quoteValue(text)} is not a regular week`);
  return hours;
}

function parseSourceKey({ id, osmType }: FieldValues, source: string): SourceKey | null {
  if (id === undefined || !shortTextSchema.safeParse(id).success) return null;
  const match = OSM_ID_PATTERN.exec(id.toLowerCase()) ?? OSM_ID_PATTERN.exec(`${osmType}/${id}`.toLowerCase());
  return match ? { source: GLOBAL_SOURCE, source_id: `${match[1]}/${match[2]}` } : { source, source_id: id };
}

/** An invalid value of these fields is left out, with an entry in `warnings`. */
function parseOptionalColumns(fields: FieldValues, warnings: string[]): BusinessChanges {
  function parseOptionalField<Value>(field: FieldName, parse: (text: string) => Value): Value | undefined {
    try {
      return parseField(fields, field, parse);
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      warnings.push(`left out ${error.message}`);
      return undefined;
    }
  }

  const categoryTexts = [fields.category, fields.amenity, fields.shop].filter((text) => text !== undefined);
  const category = categoryTexts.map(findCategory).find(Boolean);
  if (!category && categoryTexts[0]) warnings.push(`category=${quoteValue(categoryTexts[0])} is not recognized`);

  return {
    category,
    cuisines: parseOptionalField('cuisines', parseCuisines),
    is_muslim_owned: parseOptionalField('isMuslimOwned', parseBoolean),
    certifier: parseOptionalField('certifier', parseShortText),
    certificate_number: parseOptionalField('certificateNumber', parseShortText),
    menu_scope: parseOptionalField('menuScope', parseMenuScope),
    serves_alcohol: parseOptionalField('servesAlcohol', parseBoolean),
    is_hand_slaughtered: parseOptionalField('isHandSlaughtered', parseBoolean),
    has_prayer_space: parseOptionalField('hasPrayerSpace', parseBoolean),
    checked_on: parseOptionalField('checkedOn', parseDate),
    address: parseOptionalField('address', (text) => parseWithSchema(addressSchema, text)),
    phone: parseOptionalField('phone', parsePhone),
    website: parseOptionalField('website', parseWebsite),
    hours: parseOptionalField('hours', parseWeek),
  };
}

/** Throws an `InvalidValueError` when the row must be rejected. */
export function parseRecord(record: SourceRecord, options: ImportOptions & { source: string }): ParsedRow {
  if (record.syntaxError) throw new InvalidValueError(record.syntaxError);

  const fields = { ...record.fields, address: formatAddress(record.fields) };
  const name = parseRequiredField(fields, 'name', (text) => parseWithSchema(businessNameSchema, text));
  const lat = parseRequiredField(fields, 'lat', (text) => parseCoordinate(text, 'lat'));
  const lng = parseRequiredField(fields, 'lng', (text) => parseCoordinate(text, 'lng'));
  if (lat === 0 && lng === 0) throw new InvalidValueError('lat=0, lng=0 stands for an unknown position');

  const claim = parseField(fields, 'halalStatus', parseHalalClaim);
  if (!claim && !options.halalStatus) {
    throw new InvalidValueError('halalStatus is blank and has no default (--halal-status)');
  }

  const identity = { rowNumber: record.rowNumber, name, lat, lng, sourceKey: parseSourceKey(fields, options.source) };
  const warnings: string[] = [];
  if (claim?.status === 'notHalal')
    return { ...identity, isHalal: false, columns: {}, hasUnknownHours: false, warnings };

  const columns = parseOptionalColumns(fields, warnings);
  columns.halal_status = claim?.status;
  columns.menu_scope ??= claim?.menuScope;
  // Without its expiry date, a certificate would be shown as valid indefinitely.
  columns.certificate_expires_on = parseField(fields, 'certificateExpiresOn', parseDate);
  const hasUnknownHours = fields.hours !== undefined && !columns.hours;
  return { ...identity, isHalal: true, columns, hasUnknownHours, warnings };
}
