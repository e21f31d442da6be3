import { MAX_CURATED_LIST_COUNT, type CuratedList, type CuratedListDetail } from '@halal/contracts/admin-curated-lists';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, queryRows, type Database, type DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { toBusinessSummary, type BusinessRow } from '../businesses/rows.ts';

interface CuratedListRow {
  id: string;
  title: string;
  sort_order: number;
  created_at: Date;
}

/** Runs one change of lists at a time, which keeps their limits and orders valid. Readers are not blocked. */
export function changeCuratedLists<Result>(
  context: Context,
  change: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction(async (transaction) => {
    await transaction.raw('lock table curated_lists in exclusive mode');
    return change(transaction);
  });
}

/** Throws if `orderedIds` is not a permutation of `currentIds`, as after another administrator's change. */
export function assertCompleteOrder(parameterName: string, orderedIds: string[], currentIds: string[]): void {
  if (orderedIds.length === currentIds.length && currentIds.every((id) => orderedIds.includes(id))) return;
  throw new ConflictError(
    'stale_order',
    `${parameterName} must hold each of the ${currentIds.length} current ids once`,
  );
}

export function getNextSortOrder(rows: { sort_order: number }[]): number {
  return Math.max(0, ...rows.map((row) => row.sort_order)) + 1;
}

export async function getCuratedListRow(database: Database, listId: string): Promise<CuratedListRow> {
  const list = await database<CuratedListRow>('curated_lists').where({ id: listId }).first();
  if (!list) throw new NotFoundError('Curated list', listId);
  return list;
}

export function listCuratedLists(database: Database): Promise<CuratedList[]> {
  return queryRows<CuratedList>(
    database,
    `select id, title, (select count(*) from curated_list_entries where list_id = id) as "businessCount"
     from curated_lists order by sort_order, id`,
  );
}

export async function getCuratedList({ database, clock }: Context, listId: string): Promise<CuratedListDetail> {
  const { id, title } = await getCuratedListRow(database, listId);
  const businesses = await database('curated_list_entries')
    .join('businesses', 'businesses.id', 'business_id')
    .where({ list_id: listId })
    .orderBy('sort_order')
    .select<BusinessRow[]>('businesses.*');
  return { id, title, businesses: businesses.map((business) => toBusinessSummary(business, clock.now())) };
}

export function createCuratedList(context: Context, adminId: string, title: string): Promise<CuratedListDetail> {
  return changeCuratedLists(context, async (transaction) => {
    const lists = await transaction<CuratedListRow>('curated_lists').select('sort_order');
    if (lists.length >= MAX_CURATED_LIST_COUNT) {
      throw new ConflictError('too_many_lists', `The limit of ${MAX_CURATED_LIST_COUNT} curated lists is reached`);
    }
    const { id } = getOnlyRow(
      await transaction<CuratedListRow>('curated_lists')
        .insert({ title, sort_order: getNextSortOrder(lists), created_at: context.clock.now() })
        .returning('id'),
    );
    const entry = { adminId, action: 'curatedList.create', subjectId: id, details: { title } };
    await recordAuditEntry(context, transaction, entry);
    return { id, title, businesses: [] };
  });
}

export function renameCuratedList(context: Context, adminId: string, listId: string, title: string): Promise<void> {
  return changeCuratedLists(context, async (transaction) => {
    const list = await getCuratedListRow(transaction, listId);
    await transaction('curated_lists').where({ id: listId }).update({ title });
    const details = { previousTitle: list.title, title };
    await recordAuditEntry(context, transaction, { adminId, action: 'curatedList.rename', subjectId: listId, details });
  });
}

export function deleteCuratedList(context: Context, adminId: string, listId: string): Promise<void> {
  return changeCuratedLists(context, async (transaction) => {
    const { title } = await getCuratedListRow(transaction, listId);
    await transaction('curated_lists').where({ id: listId }).delete();
    const entry = { adminId, action: 'curatedList.delete', subjectId: listId, details: { title } };
    await recordAuditEntry(context, transaction, entry);
  });
}

export function orderCuratedLists(context: Context, adminId: string, listIds: string[]): Promise<void> {
  return changeCuratedLists(context, async (transaction) => {
    assertCompleteOrder('listIds', listIds, await transaction<CuratedListRow>('curated_lists').pluck('id'));
    await transaction.raw('update curated_lists set sort_order = array_position(cast(:listIds as uuid[]), id)', {
      listIds,
    });
    await recordAuditEntry(context, transaction, { adminId, action: 'curatedList.order', subjectId: 'all' });
  });
}
