import type { SavedPlace } from '@halal/contracts/saved-places';
import type { Database } from '../../infrastructure/database.ts';
import { toBusinessSummary, type BusinessRow } from '../businesses/rows.ts';

export interface SavedPlaceRow {
  id: string;
  user_id: string;
  business_id: string;
  favorite: boolean;
  favorite_updated_at: Date | null;
  favorite_device_id: string | null;
  reacted: boolean;
  reacted_updated_at: Date | null;
  reacted_device_id: string | null;
  visited_at: Date | null;
  visit_count: number;
  /** Increases per user with every write, in commit order, because writers hold the user's lock. */
  version: number;
  created_at: Date;
}

export async function loadBusinessesById(database: Database, ids: string[]): Promise<Map<string, BusinessRow>> {
  const rows = await database<BusinessRow>('businesses').whereIn('id', ids);
  return new Map(rows.map((row) => [row.id, row]));
}

function toSavedPlace(row: SavedPlaceRow, business: BusinessRow, now: Date): SavedPlace {
  return {
    businessId: row.business_id,
    favorite: row.favorite,
    favoriteUpdatedAt: row.favorite_updated_at?.toISOString() ?? null,
    reacted: row.reacted,
    reactedUpdatedAt: row.reacted_updated_at?.toISOString() ?? null,
    visitedAt: row.visited_at?.toISOString() ?? null,
    visitCount: row.visit_count,
    business: toBusinessSummary(business, now),
  };
}

export function toSavedPlaces(
  rows: SavedPlaceRow[],
  businessesById: Map<string, BusinessRow>,
  now: Date,
): SavedPlace[] {
  return rows.flatMap((row) => {
    const business = businessesById.get(row.business_id);
    return business ? [toSavedPlace(row, business, now)] : [];
  });
}
