import type { SavedPlace } from '@halal/contracts/saved-places';
import type { PlacesById } from './sync/replica.ts';

export type ListName = 'favorites' | 'visited' | 'reacted';

/** Returns when `place` joined the list, or null when it is not in it. */
function getListedTime(place: SavedPlace, listName: ListName): string | null {
  if (listName === 'favorites') return place.favorite ? place.favoriteUpdatedAt : null;
  if (listName === 'reacted') return place.reacted ? place.reactedUpdatedAt : null;
  return place.visitedAt;
}

/** Returns the places that are in any of `listNames`, most recent first. */
export function listPlaces(placesById: PlacesById, listNames: ListName[]): SavedPlace[] {
  return [...placesById.values()]
    .flatMap((place) => {
      const times = listNames.flatMap((listName) => getListedTime(place, listName) ?? []);
      return times.length > 0 ? [{ place, timeMs: Math.max(...times.map((time) => Date.parse(time))) }] : [];
    })
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ place }) => place);
}
