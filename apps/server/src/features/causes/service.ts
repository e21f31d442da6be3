import type { CauseBody, CauseChanges } from '@halal/contracts/admin-causes';
import type { Cause } from '@halal/contracts/causes';
import type { Page } from '@halal/contracts/common';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type Database, type DatabaseTransaction } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { replaceUploads } from '../uploads/service.ts';

export interface CauseRow {
  id: string;
  title: string;
  description: string;
  photo: string | null;
  goal_minor: number;
  raised_minor: number;
  donation_count: number;
  is_active: boolean;
  created_at: Date;
}

export function toCause(row: CauseRow, currency: string): Cause {
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    photo: row.photo,
    currency,
    goalMinor: row.goal_minor,
    raisedMinor: row.raised_minor,
    donationCount: row.donation_count,
    isActive: row.is_active,
    createdAt: row.created_at.toISOString(),
  };
}

/** An omitted field yields an undefined column, which Knex leaves out of the statement. */
function toColumns(changes: CauseChanges): Partial<CauseRow> {
  return {
    title: changes.title,
    description: changes.description,
    photo: changes.photo,
    goal_minor: changes.goalMinor,
    is_active: changes.isActive,
  };
}

function listPhotoPaths(row: CauseRow): string[] {
  return row.photo === null ? [] : [row.photo];
}

export async function getCauseRow(database: Database, id: string): Promise<CauseRow> {
  const row = await database<CauseRow>('causes').where({ id }).first();
  if (!row) throw new NotFoundError('Cause', id);
  return row;
}

/** Without `status`, lists every cause. */
export async function listCausePage(
  context: Context,
  status: 'active' | 'inactive' | undefined,
  cursor: string | undefined,
): Promise<Page<Cause>> {
  const query = context.database('causes');
  if (status) query.where({ is_active: status === 'active' });
  const page = await fetchNewestFirst<CauseRow>(query, 'causes', cursor);
  return mapPage(page, (row) => toCause(row, context.config.CURRENCY));
}

export function addCause(context: Context, adminId: string, body: CauseBody): Promise<CauseRow> {
  return context.database.transaction(async (transaction) => {
    const columns = { ...toColumns(body), created_at: context.clock.now() };
    const row = getOnlyRow(await transaction<CauseRow>('causes').insert(columns).returning('*'));
    await replaceUploads(transaction, adminId, [], listPhotoPaths(row));
    await recordAuditEntry(context, transaction, { adminId, action: 'cause.create', subjectId: row.id, details: body });
    return row;
  });
}

export function editCause(context: Context, adminId: string, id: string, changes: CauseChanges): Promise<CauseRow> {
  return context.database.transaction(async (transaction) => {
    const current = await transaction<CauseRow>('causes').where({ id }).forNoKeyUpdate().first();
    if (!current) throw new NotFoundError('Cause', id);
    if (Object.keys(changes).length === 0) return current;

    const row = getOnlyRow(
      await transaction<CauseRow>('causes').where({ id }).update(toColumns(changes)).returning('*'),
    );
    await replaceUploads(transaction, adminId, listPhotoPaths(current), listPhotoPaths(row));
    await recordAuditEntry(context, transaction, { adminId, action: 'cause.update', subjectId: id, details: changes });
    return row;
  });
}

/** Adds a donation to the cause's totals, or with a negative `deltaMinor` removes one. */
export async function adjustCauseTotals(
  transaction: DatabaseTransaction,
  id: string,
  deltaMinor: number,
): Promise<void> {
  await transaction('causes')
    .where({ id })
    .increment({ raised_minor: deltaMinor, donation_count: Math.sign(deltaMinor) });
}
