import { MAX_CURATED_BUSINESS_COUNT } from '@halal/contracts/admin-curated-lists';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { ConflictError } from '../../infrastructure/http-errors.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { getBusiness } from '../businesses/access.ts';
import { assertCompleteOrder, changeCuratedLists, getCuratedListRow, getNextSortOrder } from './service.ts';

interface EntryRow {
  list_id: string;
  business_id: string;
  sort_order: number;
}

async function listEntries(database: Database, listId: string): Promise<EntryRow[]> {
  const list = await getCuratedListRow(database, listId);
  return database<EntryRow>('curated_list_entries').where({ list_id: list.id });
}

export function addCuratedBusiness(
  context: Context,
  adminId: string,
  listId: string,
  businessId: string,
): Promise<void> {
  return changeCuratedLists(context, async (transaction) => {
    const entries = await listEntries(transaction, listId);
    const business = await getBusiness(transaction, businessId);
    if (entries.some((entry) => entry.business_id === business.id)) return;
    if (business.status !== 'approved') {
      throw new ConflictError('business_not_approved', `Business ${businessId} has status=${business.status}`);
    }
    if (entries.length >= MAX_CURATED_BUSINESS_COUNT) {
      throw new ConflictError('list_full', `The limit of ${MAX_CURATED_BUSINESS_COUNT} businesses per list is reached`);
    }

    await transaction<EntryRow>('curated_list_entries').insert({
      list_id: listId,
      business_id: businessId,
      sort_order: getNextSortOrder(entries),
    });
    const entry = { adminId, action: 'curatedList.addBusiness', subjectId: listId, details: { businessId } };
    await recordAuditEntry(context, transaction, entry);
  });
}

export function removeCuratedBusiness(
  context: Context,
  adminId: string,
  listId: string,
  businessId: string,
): Promise<void> {
  return changeCuratedLists(context, async (transaction) => {
    const list = await getCuratedListRow(transaction, listId);
    const deletedCount = await transaction<EntryRow>('curated_list_entries')
      .where({ list_id: list.id, business_id: businessId })
      .delete();
    if (deletedCount === 0) return;

    const entry = { adminId, action: 'curatedList.removeBusiness', subjectId: listId, details: { businessId } };
    await recordAuditEntry(context, transaction, entry);
  });
}

export function orderCuratedBusinesses(
  context: Context,
  adminId: string,
  listId: string,
  businessIds: string[],
): Promise<void> {
  return changeCuratedLists(context, async (transaction) => {
    const currentIds = (await listEntries(transaction, listId)).map((entry) => entry.business_id);
    assertCompleteOrder('businessIds', businessIds, currentIds);
    await transaction.raw(
      `update curated_list_entries set sort_order = array_position(cast(:businessIds as uuid[]), business_id)
       where list_id = :listId`,
      { businessIds, listId },
    );
    await recordAuditEntry(context, transaction, { adminId, action: 'curatedList.orderBusinesses', subjectId: listId });
  });
}
