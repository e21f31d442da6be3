import { phoneSchema, websiteSchema, type Category, type MenuScope } from '@halal/contracts/businesses';
import type { HalalStatus } from '@halal/domain/halal-status';
import type { z } from 'zod';
import type { FieldValues } from '../reading/fields.ts';
import { InvalidValueError, quoteValue } from './invalid-value-error.ts';

/** Seven decimals are about a centimeter. */
const COORDINATE_DECIMAL_COUNT = 7;
const COORDINATE_PATTERN = /^(?<number>[+-]?\d*\.?\d+(?:E[+-]?\d+)?)°?(?<hemisphere>[NSEW])?$/;
const AXES = {
  lat: { limit: 90, hemispheres: 'NS' },
  lng: { limit: 180, hemispheres: 'EW' },
};

/** Maps each of the space-separated keywords to its value. */
function createVocabulary<Value>(entries: [keywords: string, value: Value][]): (text: string) => Value | undefined {
  const valuesByKeyword = new Map(
    entries.flatMap(([keywords, value]) => keywords.split(/\s+/).map((keyword) => [keyword, value] as const)),
  );
  return (text) =>
    valuesByKeyword.get(
      text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/(?<=.)[\s_-]|\.$/g, ''),
    );
}

export interface HalalClaim {
  status: HalalStatus | 'notHalal';
  menuScope?: MenuScope;
}

const findHalalClaim = createVocabulary<HalalClaim>([
  ['certified halalcertified certifiedhalal', { status: 'certified' }],
  ['declared ownerdeclared selfdeclared communityreported halal yes y true 1', { status: 'declared' }],
  ['only fullyhalal 100%halal', { status: 'declared', menuScope: 'whole' }],
  ['limited partial halaloptions', { status: 'declared', menuScope: 'partial' }],
  ['muslimowned', { status: 'muslimOwned' }],
  ['no n false 0 nothalal nonhalal nolongerhalal haram', { status: 'notHalal' }],
]);

const findBoolean = createVocabulary([
  ['yes y true 1', true],
  ['no n false 0', false],
]);

const findMenuScope = createVocabulary<MenuScope>([
  ['whole full all only', 'whole'],
  ['partial some limited', 'partial'],
]);

/** The app's categories, common words for them, and OpenStreetMap's `amenity` and `shop` values. */
export const findCategory = createVocabulary<Category>([
  ['restaurant restaurants fastfood foodcourt takeaway takeout foodtruck canteen', 'restaurant'],
  ['cafe café cafes cafés coffee coffeeshop tea icecream dessert bakery pastry confectionery', 'cafe'],
  [
    `grocery groceries grocer grocerystore supermarket convenience butcher butchers greengrocer deli seafood spices
    food frozenfood marketplace market`,
    'grocery',
  ],
  ['fashion clothes clothing boutique shoes jewelry jewellery bag fabric tailor fashionaccessories', 'fashion'],
  ['services service hairdresser barber salon beauty travelagency carrepair laundry drycleaning pharmacy', 'services'],
  ['other', 'other'],
]);

function assertRecognized<Value>(text: string, value: Value | undefined, expectedValues: string): Value {
  if (value === undefined) {
    throw new InvalidValueError(`${quoteValue(text)} is not recognized; expected ${expectedValues}`);
  }
  return value;
}

export function parseHalalClaim(text: string): HalalClaim {
  return assertRecognized(text, findHalalClaim(text), 'certified, declared, muslimOwned, yes, only, limited or no');
}

export function parseBoolean(text: string): boolean {
  return assertRecognized(text, findBoolean(text), 'yes or no');
}

export function parseMenuScope(text: string): MenuScope {
  return assertRecognized(text, findMenuScope(text), 'whole or partial');
}

export function parseCoordinate(text: string, axis: keyof typeof AXES): number {
  const { limit, hemispheres } = AXES[axis];
  const canonicalText = text
    .normalize('NFKC')
    .toUpperCase()
    .replaceAll(' ', '')
    .replace(',', '.')
    .replace(/^[−–]/, '-');
  const { number, hemisphere = '' } = COORDINATE_PATTERN.exec(canonicalText)?.groups ?? {};
  const magnitude = Math.abs(Number(number));
  if (!(magnitude <= limit) || !hemispheres.includes(hemisphere)) {
    throw new InvalidValueError(`${quoteValue(text)} is not a decimal number of degrees from -${limit} to ${limit}`);
  }
  const degrees = Number(magnitude.toFixed(COORDINATE_DECIMAL_COUNT));
  const isNegative = Number(number) < 0 || hemisphere === 'S' || hemisphere === 'W';
  return isNegative && degrees > 0 ? -degrees : degrees;
}

/** Applies one of the input rules that forms use. */
export function parseWithSchema(schema: z.ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new InvalidValueError(`${quoteValue(text)} is invalid (${result.error.issues[0]?.message})`);
}

/** OpenStreetMap separates several values with semicolons. */
function getFirstValue(text: string): string {
  return text.replace(/;.*/, '').trim();
}

export function parsePhone(text: string): string {
  return parseWithSchema(phoneSchema, getFirstValue(text));
}

export function parseWebsite(text: string): string {
  const address = getFirstValue(text);
  return parseWithSchema(websiteSchema, /^[\w-]+(?:\.[\w-]+)+(?:\/|$)/.test(address) ? `https://${address}` : address);
}

/** Returns undefined when the record names no street: a city or house number alone is not an address. */
export function formatAddress({ address, houseNumber, street, city, postcode }: FieldValues): string | undefined {
  const streetAddress = address ?? [houseNumber, street].filter(Boolean).join(' ');
  if (!/\p{L}/u.test(streetAddress)) return undefined;

  const laterParts = streetAddress.toLowerCase().split(',').slice(1).join(',');
  const missingParts = [city, postcode].filter(
    (part) => part && part !== streetAddress && !laterParts.includes(part.toLowerCase()),
  );
  return [streetAddress, ...missingParts].join(', ');
}
