import { EARTH_RADIUS_METERS, getDistanceMeters, toRadians, type Coordinates } from '@halal/domain/distance';
import {
  areParsedNamesSimilar,
  DUPLICATE_RADIUS_METERS,
  parseName,
  type ParsedName,
} from '@halal/domain/name-similarity';

/** Twice the radius, so that the sphere around a position touches at most two cells along each axis. */
const CELL_SIZE_METERS = 2 * DUPLICATE_RADIUS_METERS;

export interface IndexedListing extends Coordinates {
  id: string;
  name: string;
}

interface Entry {
  listing: IndexedListing;
  parsedName: ParsedName;
}

/**
 * The duplicate rule in memory. It holds the stored listings near a file's rows and those that the import writes,
 * so a dry run finds the same duplicates as the import without writing anything.
 */
export interface ListingIndex {
  /** Has no effect when the listing's id is already indexed. */
  addListing: (listing: IndexedListing) => void;
  /** Returns the listing within 100 m that has a similar name: one with the same name if any, else the nearest. */
  findDuplicate: (candidate: Coordinates & { name: string }) => IndexedListing | undefined;
}

/** Returns Earth-centered x, y and z in cells, which have no seam at the antimeridian. */
function toCellCoordinates({ lat, lng }: Coordinates): number[] {
  const radius = EARTH_RADIUS_METERS / CELL_SIZE_METERS;
  const parallelRadius = radius * Math.cos(toRadians(lat));
  return [
    parallelRadius * Math.cos(toRadians(lng)),
    parallelRadius * Math.sin(toRadians(lng)),
    radius * Math.sin(toRadians(lat)),
  ];
}

function listCellKeysAround(position: Coordinates): string[] {
  const [xs = [], ys = [], zs = []] = toCellCoordinates(position).map((value) => [
    Math.floor(value - 0.5),
    Math.floor(value + 0.5),
  ]);
  return xs.flatMap((x) => ys.flatMap((y) => zs.map((z) => `${x},${y},${z}`)));
}

export function createListingIndex(): ListingIndex {
  const indexedIds = new Set<string>();
  const entriesByCellKey = new Map<string, Entry[]>();

  return {
    addListing({ id, name, lat, lng }) {
      if (indexedIds.has(id)) return;
      indexedIds.add(id);
      const cellKey = toCellCoordinates({ lat, lng }).map(Math.floor).join(',');
      const entries = entriesByCellKey.get(cellKey) ?? [];
      entries.push({ listing: { id, name, lat, lng }, parsedName: parseName(name) });
      entriesByCellKey.set(cellKey, entries);
    },
    findDuplicate(candidate) {
      const parsedName = parseName(candidate.name);
      const matches: (Entry & { distanceMeters: number })[] = [];
      for (const cellKey of listCellKeysAround(candidate)) {
        for (const entry of entriesByCellKey.get(cellKey) ?? []) {
          const distanceMeters = getDistanceMeters(candidate, entry.listing);
          if (distanceMeters <= DUPLICATE_RADIUS_METERS && areParsedNamesSimilar(parsedName, entry.parsedName)) {
            matches.push({ ...entry, distanceMeters });
          }
        }
      }
      // The id breaks ties, so that every import of a file picks the same listing.
      matches.sort(
        (first, second) =>
          first.distanceMeters - second.distanceMeters || first.listing.id.localeCompare(second.listing.id),
      );
      return (matches.find((entry) => entry.parsedName.compactName === parsedName.compactName) ?? matches[0])?.listing;
    },
  };
}
