import type { GeocodedPlace } from '@halal/contracts/places';
import { normalizeName } from '@halal/domain/names';
import type { Geocoder } from '../../infrastructure/geocoder.ts';
import {
  getStreetKey,
  isStreetType,
  loadGazetteer,
  splitAddress,
  type Gazetteer,
  type PlaceRecord,
} from './gazetteer.ts';

const MAX_LOCALITY_WORD_COUNT = 5;

/** Counts the qualifiers of `record` (city, postcode, state, country) that occur in `words`. */
function countMatchingQualifiers(record: PlaceRecord, words: string[]): number {
  const text = ` ${words.join(' ')} `;
  return splitAddress(record).qualifiers.filter((qualifier) => text.includes(` ${normalizeName(qualifier)} `)).length;
}

/** A street name recurs across towns, so it matches only with its city or postcode. */
function findStreetAddress(gazetteer: Gazetteer, words: string[]): PlaceRecord | undefined {
  for (let wordCount = words.length - 1; wordCount > 1; wordCount--) {
    const records = gazetteer.addressesByStreetKey.get(getStreetKey(words.slice(0, wordCount))) ?? [];
    const [best] = records
      .map((record) => ({ record, qualifierCount: countMatchingQualifiers(record, words.slice(wordCount)) }))
      .toSorted((first, second) => second.qualifierCount - first.qualifierCount);
    if (best && best.qualifierCount > 0) return best.record;
  }
  return undefined;
}

/** Prefers a locality followed by its state or country, then the last one named, the longest name, the most populous. */
function findLocality(gazetteer: Gazetteer, words: string[]): PlaceRecord | undefined {
  const matches: { record: PlaceRecord; qualifierCount: number }[] = [];
  for (let end = words.length; end > 0; end--) {
    const followingWords = words.slice(end);
    // London Road is not in London.
    if (isStreetType(followingWords[0] ?? '')) continue;
    for (let start = Math.max(0, end - MAX_LOCALITY_WORD_COUNT); start < end; start++) {
      for (const record of gazetteer.localitiesByName.get(words.slice(start, end).join(' ')) ?? []) {
        matches.push({ record, qualifierCount: countMatchingQualifiers(record, followingWords) });
      }
    }
  }
  return matches.toSorted((first, second) => second.qualifierCount - first.qualifierCount)[0]?.record;
}

export function lookUpAddress(gazetteer: Gazetteer, address: string): GeocodedPlace | null {
  const words = normalizeName(address).split(' ');
  const streetAddress = findStreetAddress(gazetteer, words);
  const record = streetAddress ?? findLocality(gazetteer, words);
  if (!record) return null;

  const { id, formattedAddress, lat, lng } = record;
  return { id, formattedAddress, lat, lng, precision: streetAddress ? 'street' : 'locality' };
}

export function createGazetteerGeocoder(): Geocoder {
  return { lookup: async (address) => lookUpAddress(await loadGazetteer(), address) };
}
