import type { Page } from '@halal/contracts/common';
import type { CreateRecommendationBody, Recommendation } from '@halal/contracts/recommendations';
import type { Coordinates } from '@halal/domain/distance';
import type { Context } from '../../infrastructure/context.ts';
import { BadRequestError } from '../../infrastructure/http-errors.ts';
import { insertOncePerKey } from '../../infrastructure/idempotency.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { findSimilarBusinesses } from '../businesses/similar-businesses.ts';
import { attachUploads } from '../uploads/service.ts';
import { loadLinkedBusinesses, toRecommendation, type RecommendationRow } from './rows.ts';

/** A pending business is part of someone's application, which is private. */
function isPublic(business: BusinessRow): boolean {
  return business.status === 'approved';
}

async function resolvePosition(
  context: Context,
  { position, address }: CreateRecommendationBody,
): Promise<Coordinates> {
  if (position) return position;
  const place = address ? await context.geocoder.lookup(address) : null;
  if (place?.precision !== 'street') {
    throw new BadRequestError('position_required', 'position is missing, and address has no street-level match');
  }
  return place;
}

export async function createRecommendation(
  context: Context,
  userId: string,
  body: CreateRecommendationBody,
  idempotencyKey?: string,
): Promise<Recommendation> {
  const { lat, lng } = await resolvePosition(context, body);
  const similarBusinesses = await findSimilarBusinesses(context.database, { name: body.name, lat, lng });
  const publicBusinesses = similarBusinesses.filter(isPublic);
  const existingBusiness = publicBusinesses[0] ?? similarBusinesses[0];
  const now = context.clock.now();

  const row = await context.database.transaction(async (transaction) => {
    if (body.photo) await attachUploads(transaction, userId, [body.photo]);
    return insertOncePerKey<RecommendationRow>(transaction, 'recommendations', {
      requestColumns: {
        user_id: userId,
        idempotency_key: idempotencyKey ?? null,
        name: body.name,
        category: body.category,
        halal_claim: body.halalClaim,
        address: body.address ?? null,
        lat,
        lng,
        note: body.note || null,
        photo: body.photo ?? null,
      },
      derivedColumns: {
        status: existingBusiness ? 'duplicate' : 'pending',
        business_id: existingBusiness?.id,
        created_at: now,
      },
    });
  });
  return toRecommendation(row, publicBusinesses, now);
}

export async function listRecommendations(
  { database, clock }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Recommendation>> {
  const query = database('recommendations').where({ user_id: userId });
  const page = await fetchNewestFirst<RecommendationRow>(query, 'recommendations', cursor);
  const publicBusinesses = (await loadLinkedBusinesses(database, page.items)).filter(isPublic);
  return mapPage(page, (row) => toRecommendation(row, publicBusinesses, clock.now()));
}
