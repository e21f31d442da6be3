import type { Dashboard, OwnedBusiness } from '@halal/contracts/dashboard';
import { getLocalDate, getLocalTime } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { toBusinessSummary, type BusinessRow } from '../businesses/rows.ts';
import { findCurrentPayee } from '../settlements/payees.ts';
import { getStartOfDate } from '../settlements/periods.ts';
import type { SettlementRow } from '../settlements/rows.ts';
import { listSalesBucketsSince, type SalesBucketRow } from '../settlements/sales-buckets.ts';
import { listPayments } from './received-payments.ts';

const HOURS_PER_DAY = 24;

function toOwnedBusiness(row: BusinessRow, now: Date): OwnedBusiness {
  return { ...toBusinessSummary(row, now), status: row.status, acceptsPayments: row.accepts_payments };
}

export async function listBusinessesOfOwner({ database, clock }: Context, userId: string): Promise<OwnedBusiness[]> {
  const rows = await database<BusinessRow>('businesses').where({ owner_id: userId }).orderBy(['created_at', 'id']);
  return rows.map((row) => toOwnedBusiness(row, clock.now()));
}

function getLocalHour(instant: Date, timeZone: string): number {
  return Math.floor(getLocalTime(instant, timeZone).minuteOfDay / 60);
}

function summarizeToday(buckets: SalesBucketRow[], now: Date, timeZone: string): Dashboard['today'] {
  const hourlyTotalsMinor = Array.from({ length: HOURS_PER_DAY }, () => 0);
  for (const bucket of buckets) {
    const hour = getLocalHour(bucket.starts_at, timeZone);
    hourlyTotalsMinor[hour] = (hourlyTotalsMinor[hour] ?? 0) + bucket.total_minor;
  }
  return {
    date: getLocalDate(now, timeZone),
    totalMinor: buckets.reduce((totalMinor, bucket) => totalMinor + bucket.total_minor, 0),
    paymentCount: buckets.reduce((paymentCount, bucket) => paymentCount + bucket.payment_count, 0),
    hourlyTotalsMinor,
    currentHour: getLocalHour(now, timeZone),
  };
}

function listOpenAndFailedSettlements(database: Database, payeeId: string): Promise<SettlementRow[]> {
  return database<SettlementRow>('settlements').where({ payee_id: payeeId }).whereIn('status', ['open', 'failed']);
}

/** The app polls this every few seconds, so no query in it grows with the number of payments. */
export async function loadDashboard({ database, clock, config }: Context, business: BusinessRow): Promise<Dashboard> {
  const now = clock.now();
  const startOfToday = getStartOfDate(getLocalDate(now, business.time_zone), business.time_zone);
  const payee = await findCurrentPayee(database, business);
  const payments = await listPayments(database, business, { since: startOfToday });
  const buckets = payee ? await listSalesBucketsSince(database, payee.id, startOfToday) : [];
  const settlements = payee ? await listOpenAndFailedSettlements(database, payee.id) : [];
  const payable = settlements.find((settlement) => settlement.status === 'open' && settlement.net_minor > 0);

  return {
    business: toOwnedBusiness(business, now),
    currency: config.CURRENCY,
    today: summarizeToday(buckets, now, business.time_zone),
    nextPayout: payable ? { date: payable.period_end, netMinor: payable.net_minor } : null,
    failedSettlementId: settlements.find((settlement) => settlement.status === 'failed')?.id ?? null,
    payments: payments.items,
  };
}
