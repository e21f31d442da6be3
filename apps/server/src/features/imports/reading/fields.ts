import { normalizeName } from '@halal/domain/names';

/**
 * The column names of each field, without case, spaces or punctuation. Where a file has several of a field's
 * columns, the first listed here that is not blank applies.
 */
const COLUMN_KEYS_BY_FIELD = {
  id: ['osmid', 'osmurl', 'id', 'sourceid', 'externalid', 'businessid', 'placeid'],
  osmType: ['osmtype', 'type'],
  name: [
    'name',
    'businessname',
    'restaurantname',
    'shopname',
    'placename',
    'tradingname',
    'business',
    'title',
    'nameen',
  ],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
  category: ['category', 'businesscategory', 'businesstype', 'type'],
  amenity: ['amenity'],
  shop: ['shop'],
  cuisines: ['cuisine', 'cuisines', 'cuisinetype'],
  halalStatus: ['halalstatus', 'halal', 'diethalal', 'ishalal', 'isithalal', 'halalclaim'],
  isMuslimOwned: ['muslimowned', 'ismuslimowned'],
  certifier: ['certifier', 'certifiedby', 'certificationbody', 'halalcertifier'],
  certificateNumber: ['certificatenumber', 'certificateno', 'certificateid'],
  certificateExpiresOn: [
    'certificateexpires',
    'certificateexpireson',
    'certificateexpiresat',
    'certificateexpiry',
    'certificateexpirydate',
    'expirydate',
    'expirationdate',
    'expiry',
    'expires',
    'validuntil',
  ],
  menuScope: ['menuscope', 'halalmenu'],
  servesAlcohol: ['servesalcohol', 'alcoholserved', 'alcohol', 'drinkalcohol'],
  isHandSlaughtered: ['handslaughtered', 'ishandslaughtered'],
  hasPrayerSpace: ['prayerspace', 'hasprayerspace', 'prayerroom'],
  checkedOn: ['checkedon', 'lastchecked', 'datelastchecked', 'checkdatediethalal', 'checkdate'],
  address: ['address', 'addrfull', 'fulladdress', 'formattedaddress', 'streetaddress', 'address1', 'addressline1'],
  houseNumber: ['housenumber', 'addrhousenumber'],
  street: ['street', 'addrstreet'],
  city: ['city', 'town', 'addrcity'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode', 'addrpostcode'],
  phone: ['phone', 'phonenumber', 'telephone', 'tel', 'contactphone'],
  website: ['website', 'url', 'web', 'contactwebsite'],
  hours: ['openinghours', 'hours', 'openingtimes', 'businesshours'],
};

export type FieldName = keyof typeof COLUMN_KEYS_BY_FIELD;
export type FieldValues = Partial<Record<FieldName, string>>;

/** The columns of a file that hold each field, in order of precedence. */
export type ColumnMapping = { field: FieldName; columnIndex: number }[];

const FIELD_NAMES = Object.keys(COLUMN_KEYS_BY_FIELD) as FieldName[];

/** What people type in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|#?n\/a|null)$/i;

/** `Latitude (decimal)` becomes `latitude`, and `addr:street` becomes `addrstreet`. */
function toColumnKey(columnName: string): string {
  return normalizeName(columnName.replace(/\([^()]*\)/g, '')).replaceAll(' ', '');
}

export function mapColumns(columnNames: string[]): ColumnMapping {
  const columnKeys = columnNames.map(toColumnKey);
  return FIELD_NAMES.flatMap((field) =>
    COLUMN_KEYS_BY_FIELD[field]
      .map((key) => ({ field, columnIndex: columnKeys.indexOf(key) }))
      .filter(({ columnIndex }) => columnIndex >= 0),
  );
}

export function listIgnoredColumns(columnNames: string[]): string[] {
  const mappedIndexes = new Set(mapColumns(columnNames).map(({ columnIndex }) => columnIndex));
  return columnNames
    .filter((_, index) => !mappedIndexes.has(index))
    .map(cleanText)
    .filter(Boolean);
}

/** Also removes what PostgreSQL cannot store: NUL characters and unpaired surrogates. */
function cleanText(text: string): string {
  return text
    .toWellFormed()
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim()
    .normalize();
}

/** Line breaks in a cell separate the parts of these fields. */
const LINE_SEPARATORS: FieldValues = { address: ', ', hours: '; ', cuisines: ';', phone: ';' };

/** Fields whose digits are text. Tools such as pandas write `12` as `12.0` in a column that has a blank cell. */
const IDENTIFIER_FIELDS = new Set<FieldName>(['id', 'houseNumber', 'postcode', 'phone']);
const ZERO_FRACTION_PATTERN = /(?<=^\d+)\.0$/;

function readCell(field: FieldName, cell: string): string {
  const text = cleanText(cell.trim().replace(/[,;]?[\r\n]+/g, LINE_SEPARATORS[field] ?? ' '));
  return IDENTIFIER_FIELDS.has(field) ? text.replace(ZERO_FRACTION_PATTERN, '') : text;
}

export function readFields(mapping: ColumnMapping, getCell: (columnIndex: number) => string | undefined): FieldValues {
  const fields: FieldValues = {};
  for (const { field, columnIndex } of mapping) {
    const cell = getCell(columnIndex);
    if (!cell || fields[field] !== undefined) continue;
    const text = readCell(field, cell);
    // "n/a" must not receive the default halal status.
    if (text !== '' && (field === 'halalStatus' || !PLACEHOLDER_PATTERN.test(text))) fields[field] = text;
  }
  return fields;
}
