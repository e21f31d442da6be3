import type { City } from '@halal/contracts/places';
import { getDistanceMeters, type Coordinates } from '@halal/domain/distance';
import { normalizeName } from '@halal/domain/names';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import { PAGE_SIZE } from '../../infrastructure/paging.ts';
import { loadGazetteer, splitAddress, type Locality } from './gazetteer.ts';

const BUSINESS_SAMPLE_SIZE = 3000;
const CELL_SIZE_DEGREES = 0.5;
const CITY_RADIUS_METERS = 20_000;

function toCity(locality: Locality): City {
  const { name, qualifiers } = splitAddress(locality);
  return { id: locality.id, name, region: qualifiers.join(', '), lat: locality.lat, lng: locality.lng };
}

/** Cities whose name starts with `query` come first, then those with a later word that does, such as the country. */
function findCities(localities: Locality[], query: string): City[] {
  const text = normalizeName(query);
  if (text === '') return [];

  const prefixMatches = localities.filter(({ searchText }) => searchText.startsWith(text));
  const wordMatches = localities.filter(({ searchText }) => searchText.includes(` ${text}`));
  return [...new Set([...prefixMatches, ...wordMatches])].slice(0, PAGE_SIZE).map(toCity);
}

export async function searchCities(query: string): Promise<City[]> {
  const { localities } = await loadGazetteer();
  const cities = findCities(localities, query);
  // The text after a comma may be a region that the gazetteer names differently, as in "London, UK".
  return cities.length > 0 ? cities : findCities(localities, query.split(',')[0] ?? '');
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
