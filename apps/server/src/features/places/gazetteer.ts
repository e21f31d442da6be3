import { readFile } from 'node:fs/promises';
import { normalizeName } from '@halal/domain/names';
import { z } from 'zod';

export const PLACES_FILE_URL = new URL('../../../../../data/places.json', import.meta.url);

/** Only a large city has alternate names: those of every locality would make the file half as large again. */
export const LARGE_CITY_POPULATION = 100_000;

const STREET_ABBREVIATIONS = new Map([
  ['rd', 'road'],
  ['st', 'street'],
  ['ave', 'avenue'],
  ['av', 'avenue'],
  ['blvd', 'boulevard'],
  ['ln', 'lane'],
  ['dr', 'drive'],
  ['sq', 'square'],
  ['jln', 'jalan'],
]);

const placeRecordSchema = z.object({
  id: z.string(),
  /** The locality's name or the street address, then what qualifies it, separated by commas. */
  formattedAddress: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Only a locality has one. */
  population: z.number().optional(),
  /** A locality's names in other languages and its former names. */
  alternateNames: z.array(z.string()).optional(),
});
export type PlaceRecord = z.infer<typeof placeRecordSchema>;

export interface Locality extends Omit<PlaceRecord, 'alternateNames'> {
  /** The normalized `formattedAddress`. */
  searchText: string;
  /** The normalized `alternateNames`. */
  alternateSearchNames?: string[];
}

export interface Gazetteer {
  /** Most populous first. */
  localities: Locality[];
  localitiesByName: Map<string, Locality[]>;
  addressesByStreetKey: Map<string, PlaceRecord[]>;
}

export function splitAddress({ formattedAddress }: PlaceRecord): { name: string; qualifiers: string[] } {
  const [name = '', ...qualifiers] = formattedAddress.split(', ');
  return { name, qualifiers };
}

/** Gives "12 Sample Rd" and "Sample Road 12" the same key. `words` are normalized. */
export function getStreetKey(words: string[]): string {
  return words
    .map((word) => STREET_ABBREVIATIONS.get(word) ?? word)
    .toSorted()
    .join(' ');
}

export function isStreetType(word: string): boolean {
  return STREET_ABBREVIATIONS.has(word) || [...STREET_ABBREVIATIONS.values()].includes(word);
}

export function buildGazetteer(records: PlaceRecord[]): Gazetteer {
  const getName = (record: PlaceRecord): string => normalizeName(splitAddress(record).name);
  const addresses = records.filter((record) => record.population === undefined);
  const localities = records
    .filter((record) => record.population !== undefined)
    .map(({ alternateNames, ...record }) => ({
      searchText: normalizeName(record.formattedAddress),
      alternateSearchNames: alternateNames?.map(normalizeName),
      ...record,
    }));
  return {
    localities,
    localitiesByName: Map.groupBy(localities, getName),
    addressesByStreetKey: Map.groupBy(addresses, (record) => getStreetKey(getName(record).split(' '))),
  };
}

async function readGazetteer(): Promise<Gazetteer> {
  return buildGazetteer(z.array(placeRecordSchema).parse(JSON.parse(await readFile(PLACES_FILE_URL, 'utf8'))));
}

let bundledGazetteer: Promise<Gazetteer> | undefined;

/** Reads data/places.json on first use, so that startup and operator commands do not pay for it. */
export function loadGazetteer(): Promise<Gazetteer> {
  bundledGazetteer ??= readGazetteer();
  return bundledGazetteer;
}
