import type { AdminSettlementsQuery, PayoutSummary } from '@halal/contracts/admin-settlements';
import type { Page } from '@halal/contracts/common';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, queryRows, type Database } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst } from '../../infrastructure/paging.ts';
import type { SettlementDetailRow, SettlementLineDetailRow } from './rows.ts';

/** Selects `SettlementDetailRow`s. */
export function selectSettlements(database: Database): Knex.QueryBuilder {
  return database('settlements')
    .join('payees', 'payees.id', 'settlements.payee_id')
    .join('businesses', 'businesses.id', 'payees.business_id')
    .select(
      'settlements.*',
      'payees.business_id',
      'payees.owner_id',
      'payees.encrypted_payout_details',
      'businesses.name as business_name',
      'businesses.time_zone',
    );
}

/** Selects `SettlementLineDetailRow`s. */
function selectSettlementLines(database: Database, settlementId: string): Knex.QueryBuilder {
  return database('settlement_lines')
    .join('transactions', 'transactions.id', 'settlement_lines.transaction_id')
    .where({ settlement_id: settlementId })
    .select('settlement_lines.*', 'transactions.confirmation_code');
}

export async function getSettlementRow(database: Database, settlementId: string): Promise<SettlementDetailRow> {
  const [row]: SettlementDetailRow[] = await selectSettlements(database).where('settlements.id', settlementId);
  if (!row) throw new NotFoundError('Settlement', settlementId);
  return row;
}

/** Access follows the payee, not the listing: a new owner cannot read the previous owner's settlements. */
export async function getOwnedSettlement(
  database: Database,
  userId: string,
  settlementId: string,
): Promise<SettlementDetailRow> {
  const row = await getSettlementRow(database, settlementId);
  if (row.owner_id !== userId) throw new NotFoundError('Settlement', settlementId);
  return row;
}

export function listOwnedSettlements(
  database: Database,
  userId: string,
  businessId: string,
  cursor: string | undefined,
): Promise<Page<SettlementDetailRow>> {
  const query = selectSettlements(database).where({ 'payees.business_id': businessId, 'payees.owner_id': userId });
  return fetchNewestFirst(query, 'settlements', cursor);
}

export function listAllSettlements(
  database: Database,
  { status, businessId, cursor }: AdminSettlementsQuery,
): Promise<Page<SettlementDetailRow>> {
  const query = selectSettlements(database);
  if (status === 'negative') query.where('settlements.status', 'open').where('net_minor', '<', 0);
  else if (status) query.where('settlements.status', status);
  if (businessId) query.where('payees.business_id', businessId);
  return fetchNewestFirst(query, 'settlements', cursor);
}

export function listLines(
  database: Database,
  settlementId: string,
  cursor: string | undefined,
): Promise<Page<SettlementLineDetailRow>> {
  return fetchNewestFirst(selectSettlementLines(database, settlementId), 'settlement_lines', cursor);
}

export async function summarizePayouts({ database, config }: Context): Promise<PayoutSummary> {
  const rows = await queryRows<Omit<PayoutSummary, 'currency'>>(
    database,
    `select
       count(*) filter (where status = 'processing') as "dueCount",
       coalesce(sum(net_minor) filter (where status = 'processing'), 0)::bigint as "dueMinor",
       count(*) filter (where status = 'failed') as "failedCount",
       coalesce(sum(net_minor) filter (where status = 'failed'), 0)::bigint as "failedMinor"
     from settlements where status in ('processing', 'failed')`,
  );
  return { ...getOnlyRow(rows), currency: config.CURRENCY };
}
