import {
  CERTIFICATE_WARNING_DAY_COUNT,
  type AdminBusiness,
  type AdminBusinessesQuery,
  type BusinessView,
} from '@halal/contracts/admin-businesses';
import { idSchema, localDateSchema, type Page } from '@halal/contracts/common';
import { normalizeName } from '@halal/domain/names';
import { addDays, getLocalDate } from '@halal/domain/time';
import type { Knex } from 'knex';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, queryRows, type Database } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { buildPage, decodeCursor, fetchNewestFirst, PAGE_SIZE } from '../../infrastructure/paging.ts';
import { toBusinessProfile, type BusinessRow } from './rows.ts';

type SortKeyRow = Pick<BusinessRow, 'id' | 'created_at' | 'certificate_expires_on'>;

interface AdminBusinessRow extends BusinessRow {
  review_reason: string | null;
  owner_email: string | null;
  open_report_count: number;
}

const expiryKeySchema = z.tuple([localDateSchema, idSchema]);

/** Returns the businesses in the order of `ids`. */
async function loadAdminBusinesses({ database, clock }: Context, ids: string[]): Promise<AdminBusiness[]> {
  const rows = await queryRows<AdminBusinessRow>(
    database,
    `select businesses.*, users.email as owner_email,
       (select count(*) from feedback where business_id = businesses.id and resolved_at is null) as open_report_count
     from businesses left join users on users.id = businesses.owner_id
     where businesses.id = any(:ids)
     order by array_position(:ids, businesses.id)`,
    { ids },
  );
  return rows.map((row) => ({
    ...toBusinessProfile(row, clock.now()),
    status: row.status,
    ownerEmail: row.owner_email,
    acceptsPayments: row.accepts_payments,
    openReportCount: row.open_report_count,
    reviewReason: row.review_reason,
    createdAt: row.created_at.toISOString(),
  }));
}

export async function loadAdminBusiness(context: Context, id: string): Promise<AdminBusiness> {
  const [business] = await loadAdminBusinesses(context, [id]);
  if (!business) throw new NotFoundError('Business', id);
  return business;
}

/** Returns a query of the businesses in `view`, without a select list. */
export function selectBusinessView(database: Database, view: BusinessView, now: Date): Knex.QueryBuilder {
  const query = database('businesses');
  if (view === 'all') return query;
  if (view === 'flagged') return query.whereNotNull('review_reason');
  if (view === 'reported') {
    // With `in`, the planner walks every business in the sort order, and probes feedback for each.
    return query.whereRaw('id = any(array(select business_id from feedback where resolved_at is null))');
  }

  // Every time zone's date is within a day of the date in UTC, which gives the index its bounds.
  const utcDate = getLocalDate(now, 'UTC');
  const daysLeft = database.raw('certificate_expires_on - (?::timestamptz at time zone time_zone)::date', [now]);
  query.where({ status: 'approved', halal_status: 'certified' });
  if (view === 'expired') return query.where('certificate_expires_on', '<=', utcDate).whereRaw('? < 0', [daysLeft]);
  return query
    .whereBetween('certificate_expires_on', [addDays(utcDate, -1), addDays(utcDate, CERTIFICATE_WARNING_DAY_COUNT + 1)])
    .whereRaw('? between 0 and ?', [daysLeft, CERTIFICATE_WARNING_DAY_COUNT]);
}

function buildPrefixQuery(search: string): string {
  // A normalized word has only letters and digits, so it cannot contain tsquery syntax.
  const words = normalizeName(search).split(' ').filter(Boolean);
  return words.map((word) => `'${word}':*`).join(' & ');
}

function filterBySearch(query: Knex.QueryBuilder, search: string): void {
  if (idSchema.safeParse(search).success) {
    query.where({ id: search });
    return;
  }
  // Listed and unlisted businesses have separate indexes, which the planner combines only for this form.
  query.whereRaw(
    `((status = 'approved' and search_words @@ :prefixes::tsquery)
      or (status <> 'approved' and search_words @@ :prefixes::tsquery))`,
    { prefixes: buildPrefixQuery(search) },
  );
}

async function isRareSearch(database: Database, search: string): Promise<boolean> {
  const sql = 'select not is_common_search(:prefixes, :pageSize) as is_rare';
  const bindings = { prefixes: buildPrefixQuery(search), pageSize: PAGE_SIZE };
  return getOnlyRow(await queryRows<{ is_rare: boolean }>(database, sql, bindings)).is_rare;
}

async function fetchByExpiry(query: Knex.QueryBuilder, cursor: string | undefined): Promise<Page<SortKeyRow>> {
  if (cursor !== undefined)
    query.whereRaw('(certificate_expires_on, id) > (?, ?)', decodeCursor(expiryKeySchema, cursor));
  const rows: SortKeyRow[] = await query.orderBy(['certificate_expires_on', 'id']).limit(PAGE_SIZE + 1);
  return buildPage(rows, (row) => [row.certificate_expires_on, row.id]);
}

/** Unlike the directory's search, it covers every status. */
export async function searchAllBusinesses(
  context: Context,
  filter: AdminBusinessesQuery,
): Promise<Page<AdminBusiness>> {
  const { search, status, view = 'all', cursor } = filter;
  const { database, clock } = context;

  let query = selectBusinessView(database, view, clock.now()).select('id', 'created_at', 'certificate_expires_on');
  if (status) query.where({ status });
  if (search) filterBySearch(query, search);
  // Without materialization, the planner may walk the whole index of the sort order in search of a rare word.
  if (search && (await isRareSearch(database, search))) {
    query = database.withMaterialized('matches', query).from('matches as businesses');
  }

  const isOrderedByExpiry = view === 'expiring' || view === 'expired';
  const page = isOrderedByExpiry
    ? await fetchByExpiry(query, cursor)
    : await fetchNewestFirst<SortKeyRow>(query, 'businesses', cursor);
  const ids = page.items.map((row) => row.id);
  return { items: await loadAdminBusinesses(context, ids), nextCursor: page.nextCursor };
}
