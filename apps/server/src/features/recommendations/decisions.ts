import type { AcceptRecommendationBody } from '@halal/contracts/admin-recommendations';
import { RECOMMENDATION_POINTS } from '@halal/domain/points';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { getBusiness } from '../businesses/access.ts';
import { insertBusiness, type NewBusiness } from '../businesses/writes.ts';
import { createNotification } from '../notifications/service.ts';
import { recordBadgeEvent } from '../rewards/badges.ts';
import { awardPoints } from '../rewards/points.ts';
import { lockUser } from '../rewards/user-lock.ts';
import { detachUploads } from '../uploads/service.ts';
import type { RecommendationRow } from './rows.ts';

export interface DecisionTarget {
  adminId: string;
  recommendationId: string;
}

interface Decision {
  auditAction: string;
  auditDetails?: object;
  changes: Pick<RecommendationRow, 'status' | 'business_id'> & Partial<RecommendationRow>;
  notification: { title: string; body: string };
}

async function lockUndecidedRecommendation(transaction: DatabaseTransaction, id: string): Promise<RecommendationRow> {
  // Account deletion locks the user and then the recommendation; the same order prevents a deadlock.
  const [userId] = await transaction<RecommendationRow>('recommendations').where({ id }).pluck('user_id');
  if (userId) await lockUser(transaction, userId);

  const row = await transaction<RecommendationRow>('recommendations').where({ id }).forUpdate().first();
  if (!row) throw new NotFoundError('Recommendation', id);
  if (row.decided_at)
    throw new ConflictError('already_decided', `Recommendation ${id} already has status=${row.status}`);
  return row;
}

/** Runs `makeDecision` once per recommendation, and records, audits and announces its result. */
async function decideRecommendation(
  context: Context,
  { adminId, recommendationId }: DecisionTarget,
  makeDecision: (transaction: DatabaseTransaction, row: RecommendationRow) => Promise<Decision> | Decision,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const row = await lockUndecidedRecommendation(transaction, recommendationId);
    const { auditAction, auditDetails, changes, notification } = await makeDecision(transaction, row);
    await transaction<RecommendationRow>('recommendations')
      .where({ id: row.id })
      .update({ ...changes, decided_at: context.clock.now() });
    await recordAuditEntry(context, transaction, {
      adminId,
      action: auditAction,
      subjectId: row.id,
      details: { businessId: changes.business_id, ...auditDetails },
    });
    await createNotification(context, transaction, {
      ...notification,
      userId: row.user_id,
      type: 'recommendationDecision',
      subjectId: row.id,
    });
  });
}

function toNewBusiness(body: AcceptRecommendationBody, photo: string | null, now: Date): NewBusiness {
  const certificate = {
    certifier: body.certifier,
    certificate_number: body.certificateNumber || null,
    certificate_expires_on: body.certificateExpiresOn,
  };
  return {
    status: 'approved',
    name: body.name,
    category: body.category,
    cuisines: body.cuisines,
    address: body.address,
    lat: body.lat,
    lng: body.lng,
    halal_status: body.halalStatus,
    is_muslim_owned: body.isMuslimOwned,
    ...(body.halalStatus === 'certified' && certificate),
    photos: photo ? [photo] : [],
    created_at: now,
  };
}

/** Also overrules a duplicate that the server detected. */
export function acceptRecommendation(
  context: Context,
  target: DecisionTarget,
  body: AcceptRecommendationBody,
): Promise<void> {
  return decideRecommendation(context, target, async (transaction, row) => {
    const photo = body.usesPhoto ? row.photo : null;
    const business = await insertBusiness(transaction, toNewBusiness(body, photo, context.clock.now()));
    if (row.photo && !photo) await detachUploads(transaction, [row.photo]);

    const reference = { userId: row.user_id, referenceId: row.id };
    await awardPoints(context, transaction, {
      ...reference,
      reason: 'recommendationApproved',
      points: RECOMMENDATION_POINTS,
      description: business.name,
    });
    await recordBadgeEvent(context, transaction, { ...reference, badgeKey: 'scout' });
    return {
      auditAction: 'recommendation.accept',
      auditDetails: { halalStatus: business.halal_status, certifier: business.certifier },
      // From here on the photo is the listing's, whose editors may remove it.
      changes: { status: 'accepted', business_id: business.id, photo: null },
      notification: {
        title: `${business.name} is now listed`,
        body: `Thank you for the recommendation. You earned ${RECOMMENDATION_POINTS} points.`,
      },
    };
  });
}

export function markDuplicate(context: Context, target: DecisionTarget, businessId: string): Promise<void> {
  return decideRecommendation(context, target, async (transaction, row) => {
    const business = await getBusiness(transaction, businessId);
    return {
      auditAction: 'recommendation.markDuplicate',
      changes: { status: 'duplicate', business_id: business.id },
      notification: { title: `We already know ${row.name}`, body: 'Thank you for the recommendation all the same.' },
    };
  });
}

export function rejectRecommendation(
  context: Context,
  target: DecisionTarget,
  note: string | undefined,
): Promise<void> {
  return decideRecommendation(context, target, (_transaction, row) => ({
    auditAction: 'recommendation.reject',
    changes: { status: 'rejected', business_id: null, decision_note: note || null },
    notification: {
      title: `We couldn't list ${row.name}`,
      body: note || 'Thank you for the recommendation all the same.',
    },
  }));
}
