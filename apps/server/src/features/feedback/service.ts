import type { AdminFeedback, FeedbackQuery } from '@halal/contracts/admin-feedback';
import type { Page } from '@halal/contracts/common';
import type { BusinessProblem, CreateFeedbackBody, FeedbackTopic } from '@halal/contracts/feedback';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { insertOncePerKey } from '../../infrastructure/idempotency.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { getListedBusiness } from '../businesses/access.ts';

interface FeedbackRow {
  id: string;
  user_id: string;
  topic: FeedbackTopic;
  message: string;
  business_id: string | null;
  problem: BusinessProblem | null;
  resolved_at: Date | null;
  idempotency_key: string | null;
  created_at: Date;
}

interface FeedbackListRow extends FeedbackRow {
  display_name: string | null;
  email: string;
  business_name: string | null;
}

export async function createFeedback(
  { database, clock }: Context,
  userId: string,
  { topic, message, report }: CreateFeedbackBody,
  idempotencyKey?: string,
): Promise<void> {
  if (report) await getListedBusiness(database, report.businessId);
  await insertOncePerKey<FeedbackRow>(database, 'feedback', {
    requestColumns: {
      user_id: userId,
      idempotency_key: idempotencyKey ?? null,
      topic,
      message,
      business_id: report?.businessId ?? null,
      problem: report?.problem ?? null,
    },
    derivedColumns: { created_at: clock.now() },
  });
}

function toAdminFeedback(row: FeedbackListRow): AdminFeedback {
  return {
    id: row.id,
    topic: row.topic,
    message: row.message,
    problem: row.problem,
    business: row.business_id && row.business_name ? { id: row.business_id, name: row.business_name } : null,
    member: { id: row.user_id, displayName: row.display_name, email: row.email },
    resolvedAt: row.resolved_at?.toISOString() ?? null,
    createdAt: row.created_at.toISOString(),
  };
}

export async function listFeedback(
  database: Database,
  { topic, status, businessId, cursor }: FeedbackQuery,
): Promise<Page<AdminFeedback>> {
  const query = database('feedback')
    .join('users', 'users.id', 'feedback.user_id')
    .leftJoin('businesses', 'businesses.id', 'feedback.business_id')
    .select('feedback.*', 'users.display_name', 'users.email', 'businesses.name as business_name');
  if (topic) query.where('feedback.topic', topic);
  if (businessId) query.where('feedback.business_id', businessId);
  if (status === 'open') query.whereNull('feedback.resolved_at');
  if (status === 'resolved') query.whereNotNull('feedback.resolved_at');
  return mapPage(await fetchNewestFirst<FeedbackListRow>(query, 'feedback', cursor), toAdminFeedback);
}

export async function resolveFeedback(context: Context, adminId: string, id: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const row = await transaction<FeedbackRow>('feedback').where({ id }).forUpdate().first();
    if (!row) throw new NotFoundError('Feedback', id);
    if (row.resolved_at) throw new ConflictError('already_decided', `Feedback ${id} is already resolved`);

    await transaction<FeedbackRow>('feedback').where({ id }).update({ resolved_at: context.clock.now() });
    await recordAuditEntry(context, transaction, { adminId, action: 'feedback.resolve', subjectId: id });
  });
}
