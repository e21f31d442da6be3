import type { BusinessSummary } from '@halal/contracts/businesses';
import type { SavedPlace, SavedPlaceChange } from '@halal/contracts/saved-places';
import { isNewVisit } from '@halal/domain/visits';
import type { QueuedChange } from './queue-store.ts';
import { mergePlaces, type PlacesById } from './replica.ts';

function createEmptyPlace(business: BusinessSummary): SavedPlace {
  return {
    businessId: business.id,
    favorite: false,
    favoriteUpdatedAt: null,
    reacted: false,
    reactedUpdatedAt: null,
    visitedAt: null,
    visitCount: 0,
    business,
  };
}

function applyChange(place: SavedPlace, { favorite, reacted, visitedAt, updatedAt }: SavedPlaceChange): SavedPlace {
  const next = { ...place };
  if (favorite !== undefined) {
    next.favorite = favorite;
    next.favoriteUpdatedAt = updatedAt;
  }
  if (reacted !== undefined) {
    next.reacted = reacted;
    next.reactedUpdatedAt = updatedAt;
  }
  if (visitedAt && isNewVisit(place.visitedAt, Date.parse(visitedAt))) {
    next.visitedAt = visitedAt;
    next.visitCount += 1;
  }
  return next;
}

/** Returns what the user sees: the server's places with the unsent changes on top. */
export function applyQueue(placesById: PlacesById, queue: QueuedChange[]): PlacesById {
  const changedPlaces = new Map<string, SavedPlace>();
  for (const { change, business } of queue) {
    const place = changedPlaces.get(business.id) ?? placesById.get(business.id) ?? createEmptyPlace(business);
    changedPlaces.set(business.id, applyChange(place, change));
  }
  return mergePlaces(placesById, [...changedPlaces.values()]);
}
