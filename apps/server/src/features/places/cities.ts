import type { City } from '@halal/contracts/places';
import { getDistanceMeters, type Coordinates } from '@halal/domain/distance';
import { normalizeName } from '@halal/domain/names';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import { PAGE_SIZE } from '../../infrastructure/paging.ts';
import { LARGE_CITY_POPULATION, loadGazetteer, splitAddress, type Gazetteer, type Locality } from './gazetteer.ts';

const BUSINESS_SAMPLE_SIZE = 3000;
const CELL_SIZE_DEGREES = 0.5;
const CITY_RADIUS_METERS = 20_000;
/** A large city has dozens of alternate names, so a shorter prefix would match many unrelated cities. */
const MIN_ALTERNATE_PREFIX_LENGTH = 4;

function toCity(locality: Locality): City {
  const { name, qualifiers } = splitAddress(locality);
  return { id: locality.id, name, region: qualifiers.join(', '), lat: locality.lat, lng: locality.lng };
}

function findCities({ localities, localitiesByName }: Gazetteer, query: string): City[] {
  const text = normalizeName(query);
  if (text === '') return [];

  const startsWithText = (name: string): boolean => name.startsWith(text);
  const largeCities = localities.filter(({ population = 0 }) => population >= LARGE_CITY_POPULATION);
  // A large city's alternate name ranks above a town's name: "Münch" finds Munich before Münchberg.
  const rankedMatches = [
    ...(localitiesByName.get(text) ?? []),
    ...largeCities.filter((city) => startsWithText(city.searchText) || city.alternateSearchNames?.includes(text)),
    ...(text.length >= MIN_ALTERNATE_PREFIX_LENGTH
      ? largeCities.filter((city) => city.alternateSearchNames?.some(startsWithText))
      : []),
    ...localities.filter((city) => startsWithText(city.searchText)),
    // A later word of the name, or the country.
    ...localities.filter((city) => city.searchText.includes(` ${text}`)),
  ];
  return [...new Set(rankedMatches)].slice(0, PAGE_SIZE).map(toCity);
}

export async function searchCities(query: string): Promise<City[]> {
  const gazetteer = await loadGazetteer();
  const cities = findCities(gazetteer, query);
  // The text after a comma may be a region that the gazetteer names differently, as in "London, UK".
  return cities.length > 0 ? cities : findCities(gazetteer, query.split(',')[0] ?? '');
}

/** Returns the cities that have the most listings, or the most populous ones while the directory is empty. */
export async function suggestCities(database: Database): Promise<City[]> {
  const { localities } = await loadGazetteer();
  // Ids are random, so the first ones are a uniform sample whose cost does not grow with the directory.
  const centers = await queryRows<Coordinates>(
    database,
    `select avg(lat) as lat, avg(lng) as lng
     from (select lat, lng from businesses where status = 'approved' order by id limit :sampleSize) as sample
     group by floor(lat / :cellSize), floor(lng / :cellSize)
     order by count(*) desc, 1
     limit :limit`,
    { sampleSize: BUSINESS_SAMPLE_SIZE, cellSize: CELL_SIZE_DEGREES, limit: PAGE_SIZE },
  );
  const cities = centers.flatMap(
    (center) => localities.find((locality) => getDistanceMeters(center, locality) <= CITY_RADIUS_METERS) ?? [],
  );
  return (cities.length > 0 ? [...new Set(cities)] : localities.slice(0, PAGE_SIZE)).map(toCity);
}
