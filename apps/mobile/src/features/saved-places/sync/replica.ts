import type { SavedPlace } from '@halal/contracts/saved-places';
import type { KeyValueStorage } from '../../../device/services.ts';

/** Raise the number when `SavedPlace` changes shape; the places are then downloaded again. */
const KEY_PREFIX = 'saved-places/replica/1/';
const CURSOR_KEY = `${KEY_PREFIX}cursor`;

/** Places are stored by the first digit of their id, so that one change rewrites a sixteenth of them. */
const SHARD_NAMES = '0123456789abcdef'.split('');

export type PlacesById = ReadonlyMap<string, SavedPlace>;

export interface ReplicaCursor {
  /** The `sinceVersion` of the next delta request. */
  version: number;
  /** When every place was last downloaded, which also renews the business summaries. */
  refreshedAtMs: number;
}

/** The device's copy of the server's saved places. */
export interface Replica {
  placesById: PlacesById;
  /** Null until the first download has finished. */
  cursor: ReplicaCursor | null;
}

function getShardName(businessId: string): string {
  return businessId.charAt(0);
}

export function readReplica(storage: KeyValueStorage): Replica {
  const places = SHARD_NAMES.flatMap((name): SavedPlace[] => JSON.parse(storage.getItem(KEY_PREFIX + name) ?? '[]'));
  return {
    placesById: new Map(places.map((place) => [place.businessId, place])),
    cursor: JSON.parse(storage.getItem(CURSOR_KEY) ?? 'null'),
  };
}

/** Writes the shards in which `next` differs from `previous`. */
export function writeReplica(storage: KeyValueStorage, previous: Replica, next: Replica): void {
  const changedIds = [...previous.placesById.keys(), ...next.placesById.keys()].filter(
    (id) => previous.placesById.get(id) !== next.placesById.get(id),
  );
  for (const name of new Set(changedIds.map(getShardName))) {
    const places = [...next.placesById.values()].filter((place) => getShardName(place.businessId) === name);
    storage.setItem(KEY_PREFIX + name, JSON.stringify(places));
  }
  // Written last: after an interruption, the older cursor downloads the missing changes again.
  storage.setItem(CURSOR_KEY, JSON.stringify(next.cursor));
}

/** Returns `placesById` with the server's `places` applied. A place with nothing set is removed. */
export function mergePlaces(placesById: PlacesById, places: SavedPlace[]): PlacesById {
  if (places.length === 0) return placesById;
  const merged = new Map(placesById);
  for (const place of places) {
    if (place.favorite || place.reacted || place.visitedAt !== null) merged.set(place.businessId, place);
    else merged.delete(place.businessId);
  }
  return merged;
}

export function updateAvailability(placesById: PlacesById, unavailableBusinessIds: string[]): PlacesById {
  const unavailableIds = new Set(unavailableBusinessIds);
  const changedPlaces = [...placesById.values()].flatMap((place) => {
    const isAvailable = !unavailableIds.has(place.businessId);
    return isAvailable === place.business.isAvailable
      ? []
      : [{ ...place, business: { ...place.business, isAvailable } }];
  });
  return mergePlaces(placesById, changedPlaces);
}
