import type {
  AdminRecommendation,
  AdminRecommendationDetail,
  RecommendationQuery,
} from '@halal/contracts/admin-recommendations';
import type { Page } from '@halal/contracts/common';
import { areNamesSimilar } from '@halal/domain/name-similarity';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { toBusinessSummary, type BusinessRow } from '../businesses/rows.ts';
import { findBusinessesAround } from '../businesses/similar-businesses.ts';
import { loadLinkedBusinesses, toRecommendation, type RecommendationRow } from './rows.ts';

/** Wider than the duplicate rule, since members place pins by hand. */
const NEARBY_RADIUS_METERS = 300;
const MAX_NEARBY_BUSINESS_COUNT = 10;

interface RecommendationWithMember extends RecommendationRow {
  display_name: string | null;
  email: string;
}

function selectWithMember(database: Database): Knex.QueryBuilder {
  return database('recommendations')
    .join('users', 'users.id', 'recommendations.user_id')
    .select('recommendations.*', 'users.display_name', 'users.email');
}

function toAdminRecommendation(
  row: RecommendationWithMember,
  businesses: BusinessRow[],
  now: Date,
): AdminRecommendation {
  return {
    ...toRecommendation(row, businesses, now),
    member: { id: row.user_id, displayName: row.display_name, email: row.email },
    decidedAt: row.decided_at?.toISOString() ?? null,
  };
}

export async function listAdminRecommendations(
  { database, clock }: Context,
  { status, cursor }: RecommendationQuery,
): Promise<Page<AdminRecommendation>> {
  const query = selectWithMember(database);
  if (status) query.where('recommendations.status', status);
  const page = await fetchNewestFirst<RecommendationWithMember>(query, 'recommendations', cursor);
  const businesses = await loadLinkedBusinesses(database, page.items);
  return mapPage(page, (row) => toAdminRecommendation(row, businesses, clock.now()));
}

export async function getAdminRecommendation(
  { database, clock }: Context,
  id: string,
): Promise<AdminRecommendationDetail> {
  const [row]: RecommendationWithMember[] = await selectWithMember(database).where('recommendations.id', id);
  if (!row) throw new NotFoundError('Recommendation', id);

  const now = clock.now();
  const nearbyBusinesses = (await findBusinessesAround(database, row, NEARBY_RADIUS_METERS))
    .map(({ business, distanceMeters }) => ({
      ...toBusinessSummary(business, now),
      distanceMeters: Math.round(distanceMeters),
      isSimilar: areNamesSimilar(row.name, business.name),
    }))
    .toSorted((first, second) => Number(second.isSimilar) - Number(first.isSimilar))
    .slice(0, MAX_NEARBY_BUSINESS_COUNT);
  return { ...toAdminRecommendation(row, await loadLinkedBusinesses(database, [row]), now), nearbyBusinesses };
}
