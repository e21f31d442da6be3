import type { Page } from '@halal/contracts/common';
import type { Deal, DealBody } from '@halal/contracts/deals';
import type { DealState } from '@halal/domain/deals';
import { getLocalDate, type LocalDate } from '@halal/domain/time';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type DatabaseTransaction } from '../../infrastructure/database.ts';
import { BadRequestError, ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { insertOncePerKey } from '../../infrastructure/idempotency.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { getBusiness } from '../businesses/access.ts';
import { lockOwnedBusiness, type OwnerAccess } from '../businesses/owner-access.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { createNotification } from '../notifications/service.ts';
import { detachUploads, replaceUploads } from '../uploads/service.ts';
import { announceDealsJob } from './jobs.ts';
import { toDeal, type DealRow } from './rows.ts';

function getToday(context: Context, business: BusinessRow): LocalDate {
  return getLocalDate(context.clock.now(), business.time_zone);
}

function listPhotoPaths({ photo }: Pick<DealRow, 'photo'>): string[] {
  return photo ? [photo] : [];
}

function toDealColumns(body: DealBody): Partial<DealRow> {
  return {
    title: body.title,
    description: body.description,
    starts_on: body.startsOn,
    ends_on: body.endsOn,
    code: body.code,
    photo: body.photo,
    is_published: body.isPublished,
  };
}

function assertNotEnded(endsOn: LocalDate, today: LocalDate): void {
  if (endsOn < today) {
    throw new BadRequestError('deal_ended', `endsOn=${endsOn} is before ${today} in the business's time zone`);
  }
}

function assertNotTakenDown(deal: DealRow): void {
  if (deal.is_taken_down) {
    throw new ConflictError('deal_taken_down', `Deal ${deal.id} was unpublished by an administrator and is unchanged`);
  }
}

/** The SQL counterpart of `getDealState`. */
function filterByState(query: Knex.QueryBuilder, state: DealState, today: LocalDate): void {
  query.where('ends_on', state === 'ended' ? '<' : '>=', today);
  if (state === 'draft') query.where({ is_published: false });
  if (state === 'scheduled') query.where({ is_published: true }).where('starts_on', '>', today);
  if (state === 'live') query.where({ is_published: true }).where('starts_on', '<=', today);
}

async function lockDeal(transaction: DatabaseTransaction, key: { id: string; business_id?: string }): Promise<DealRow> {
  const deal = await transaction<DealRow>('deals').where(key).forUpdate().first();
  if (!deal) throw new NotFoundError('Deal', key.id);
  return deal;
}

async function writeDeal(transaction: DatabaseTransaction, id: string, columns: Partial<DealRow>): Promise<DealRow> {
  return getOnlyRow(await transaction<DealRow>('deals').where({ id }).update(columns).returning('*'));
}

/** Maps a deal that was just written, and has it announced now if it is live for the first time. */
async function finishWrite(
  context: Context,
  transaction: DatabaseTransaction,
  row: DealRow,
  today: LocalDate,
): Promise<Deal> {
  const deal = toDeal(row, today);
  if (deal.state === 'live' && !row.announced_at) await context.jobQueue.enqueueJob(announceDealsJob, {}, transaction);
  return deal;
}

export async function listDeals(
  context: Context,
  business: BusinessRow,
  { state, cursor }: { state?: DealState; cursor?: string },
): Promise<Page<Deal>> {
  const today = getToday(context, business);
  const query = context.database('deals').where({ business_id: business.id });
  if (state) filterByState(query, state, today);
  return mapPage(await fetchNewestFirst<DealRow>(query, 'deals', cursor), (row) => toDeal(row, today));
}

export async function getDeal(context: Context, business: BusinessRow, dealId: string): Promise<Deal> {
  const row = await context.database<DealRow>('deals').where({ id: dealId, business_id: business.id }).first();
  if (!row) throw new NotFoundError('Deal', dealId);
  return toDeal(row, getToday(context, business));
}

export async function createDeal(
  context: Context,
  { userId, business }: OwnerAccess,
  body: DealBody,
  idempotencyKey?: string,
): Promise<Deal> {
  const today = getToday(context, business);
  assertNotEnded(body.endsOn, today);
  return await context.database.transaction(async (transaction) => {
    await lockOwnedBusiness(transaction, { userId, business });
    await replaceUploads(transaction, userId, [], listPhotoPaths(body));
    const row = await insertOncePerKey<DealRow>(transaction, 'deals', {
      requestColumns: { ...toDealColumns(body), business_id: business.id, idempotency_key: idempotencyKey ?? null },
      derivedColumns: { created_at: context.clock.now() },
    });
    return finishWrite(context, transaction, row, today);
  });
}

export async function updateDeal(
  context: Context,
  { userId, business }: OwnerAccess,
  dealId: string,
  body: DealBody,
): Promise<Deal> {
  const today = getToday(context, business);
  assertNotEnded(body.endsOn, today);
  return await context.database.transaction(async (transaction) => {
    const deal = await lockDeal(transaction, { id: dealId, business_id: business.id });
    const isContentChanged = (['title', 'description', 'code', 'photo'] as const).some(
      (key) => body[key] !== deal[key],
    );
    if (body.isPublished && !isContentChanged) assertNotTakenDown(deal);

    await replaceUploads(transaction, userId, listPhotoPaths(deal), listPhotoPaths(body));
    const columns = { ...toDealColumns(body), is_taken_down: deal.is_taken_down && !isContentChanged };
    return finishWrite(context, transaction, await writeDeal(transaction, dealId, columns), today);
  });
}

export function setDealPublished(
  context: Context,
  business: BusinessRow,
  dealId: string,
  isPublished: boolean,
): Promise<Deal> {
  const today = getToday(context, business);
  return context.database.transaction(async (transaction) => {
    const deal = await lockDeal(transaction, { id: dealId, business_id: business.id });
    if (isPublished) {
      assertNotEnded(deal.ends_on, today);
      assertNotTakenDown(deal);
    }
    const row = await writeDeal(transaction, dealId, { is_published: isPublished });
    return finishWrite(context, transaction, row, today);
  });
}

export async function deleteDeal(context: Context, business: BusinessRow, dealId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const deal = await lockDeal(transaction, { id: dealId, business_id: business.id });
    await transaction<DealRow>('deals').where({ id: dealId }).delete();
    await detachUploads(transaction, listPhotoPaths(deal));
  });
}

async function notifyOwnerOfTakedown(
  context: Context,
  transaction: DatabaseTransaction,
  business: BusinessRow,
  deal: DealRow,
): Promise<void> {
  if (business.owner_id === null) return;
  await createNotification(context, transaction, {
    userId: business.owner_id,
    type: 'dealTakenDown',
    title: 'Your deal was taken down',
    body: `Our team unpublished “${deal.title}” at ${business.name}. Change its text or photo to publish it again.`,
    subjectId: `${business.id}/${deal.id}`,
  });
}

export function takeDownDeal(context: Context, adminId: string, dealId: string): Promise<Deal> {
  return context.database.transaction(async (transaction) => {
    const deal = await lockDeal(transaction, { id: dealId });
    if (!deal.is_published) throw new ConflictError('already_decided', `Deal ${dealId} is not published`);

    const row = await writeDeal(transaction, dealId, { is_published: false, is_taken_down: true });
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'deal.unpublish',
      subjectId: dealId,
      details: { businessId: deal.business_id },
    });
    const business = await getBusiness(transaction, deal.business_id);
    await notifyOwnerOfTakedown(context, transaction, business, deal);
    return toDeal(row, getToday(context, business));
  });
}
