import type { Page } from '@halal/contracts/common';
import type { SavedPlace, SavedPlacesDelta } from '@halal/contracts/saved-places';
import type { Context } from '../../infrastructure/context.ts';
import { fetchNewestFirst } from '../../infrastructure/paging.ts';
import { loadBusinessesById, toSavedPlaces, type SavedPlaceRow } from './rows.ts';

const DELTA_PAGE_SIZE = 200;

/** Repeats the predicate of the partial index that serves the list. */
const IS_SAVED_SQL = '(favorite or reacted or visited_at is not null)';

async function loadSavedPlaces(context: Context, rows: SavedPlaceRow[]): Promise<SavedPlace[]> {
  const businessIds = rows.map((row) => row.business_id);
  return toSavedPlaces(rows, await loadBusinessesById(context.database, businessIds), context.clock.now());
}

export async function listSavedPlaces(
  context: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<SavedPlace>> {
  const query = context.database('saved_places').where({ user_id: userId }).whereRaw(IS_SAVED_SQL);
  const page = await fetchNewestFirst<SavedPlaceRow>(query, 'saved_places', cursor);
  return { items: await loadSavedPlaces(context, page.items), nextCursor: page.nextCursor };
}

function listUnavailableBusinessIds(context: Context, userId: string): Promise<string[]> {
  return context
    .database('saved_places')
    .join('businesses', 'businesses.id', 'saved_places.business_id')
    .where({ user_id: userId })
    .whereRaw(IS_SAVED_SQL)
    .whereNot('businesses.status', 'approved')
    .pluck('business_id');
}

export async function getSavedPlacesDelta(
  context: Context,
  userId: string,
  sinceVersion: number,
): Promise<SavedPlacesDelta> {
  const rows = await context
    .database<SavedPlaceRow>('saved_places')
    .where({ user_id: userId })
    .where('version', '>', sinceVersion)
    .orderBy('version')
    .limit(DELTA_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, DELTA_PAGE_SIZE);
  const hasMore = rows.length > DELTA_PAGE_SIZE;
  return {
    items: await loadSavedPlaces(context, pageRows),
    version: pageRows.at(-1)?.version ?? sinceVersion,
    hasMore,
    unavailableBusinessIds: hasMore ? [] : await listUnavailableBusinessIds(context, userId),
  };
}
