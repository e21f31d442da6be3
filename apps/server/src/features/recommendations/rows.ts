import type { Category } from '@halal/contracts/businesses';
import type { Recommendation, RecommendationStatus } from '@halal/contracts/recommendations';
import type { HalalStatus } from '@halal/domain/halal-status';
import type { Database } from '../../infrastructure/database.ts';
import { toBusinessSummary, type BusinessRow } from '../businesses/rows.ts';

export interface RecommendationRow {
  id: string;
  user_id: string;
  status: RecommendationStatus;
  name: string;
  category: Category;
  halal_claim: HalalStatus;
  address: string | null;
  lat: number;
  lng: number;
  note: string | null;
  photo: string | null;
  business_id: string | null;
  decision_note: string | null;
  decided_at: Date | null;
  idempotency_key: string | null;
  created_at: Date;
}

export function loadLinkedBusinesses(database: Database, rows: RecommendationRow[]): Promise<BusinessRow[]> {
  const businessIds = rows.flatMap((row) => row.business_id ?? []);
  return database<BusinessRow>('businesses').whereIn('id', businessIds);
}

/** `visibleBusinesses` are those that the reader may see; a link to any other is left out. */
export function toRecommendation(row: RecommendationRow, visibleBusinesses: BusinessRow[], now: Date): Recommendation {
  const business = visibleBusinesses.find(({ id }) => id === row.business_id);
  return {
    id: row.id,
    status: row.status,
    name: row.name,
    category: row.category,
    halalClaim: row.halal_claim,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    note: row.note,
    photo: row.photo,
    business: business ? toBusinessSummary(business, now) : null,
    decisionNote: row.decision_note,
    createdAt: row.created_at.toISOString(),
  };
}
