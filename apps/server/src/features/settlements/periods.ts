import { TZDate } from '@date-fns/tz';
import { getNextWeekStart, getWeekStart } from '@halal/domain/settlements';
import { getLocalDate, type LocalDate } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type DatabaseTransaction } from '../../infrastructure/database.ts';
import { lockPayee, type LockedPayee } from './payees.ts';
import type { SettlementRow } from './rows.ts';

type PeriodEnd = Pick<SettlementRow, 'period_end' | 'closes_at'>;

/** Returns the instant at which `date` begins in `timeZone`. */
export function getStartOfDate(date: LocalDate, timeZone: string): Date {
  const utcDate = new Date(date);
  const localMidnight = new TZDate(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), timeZone);
  return new Date(localMidnight.getTime());
}

function getPeriodEndAfter(date: LocalDate, timeZone: string): PeriodEnd {
  const periodEnd = getNextWeekStart(date);
  return { period_end: periodEnd, closes_at: getStartOfDate(periodEnd, timeZone) };
}

function getChangesAtPeriodEnd(settlement: SettlementRow, timeZone: string, now: Date): Partial<SettlementRow> {
  if (settlement.net_minor < 0) return getPeriodEndAfter(getLocalDate(now, timeZone), timeZone);
  if (settlement.net_minor === 0) return { status: 'paid', paid_at: now };
  return { status: 'processing' };
}

/** Returns the payee's latest settlement, after closing it if its period has ended, or extending it if negative. */
async function advanceLatestSettlement(
  transaction: DatabaseTransaction,
  payee: LockedPayee,
  now: Date,
): Promise<SettlementRow | undefined> {
  const latest = await transaction<SettlementRow>('settlements')
    .where({ payee_id: payee.id })
    .orderBy('period_start', 'desc')
    .first();
  if (latest?.status !== 'open' || now < latest.closes_at) return latest;

  const changes = getChangesAtPeriodEnd(latest, payee.time_zone, now);
  return getOnlyRow(
    await transaction<SettlementRow>('settlements').where({ id: latest.id }).update(changes).returning('*'),
  );
}

/**
 * Returns the settlement that takes a line dated `now`. It closes an ended period first, so each week gets its own
 * lines even while the closing job is not running.
 */
export async function ensureOpenSettlement(
  transaction: DatabaseTransaction,
  payee: LockedPayee,
  now: Date,
): Promise<SettlementRow> {
  const latest = await advanceLatestSettlement(transaction, payee, now);
  if (latest?.status === 'open') return latest;

  // Another instance, whose clock is slightly ahead, may already have closed the week that contains `now`.
  const weekStart = getWeekStart(getLocalDate(now, payee.time_zone));
  const periodStart = latest && latest.period_end > weekStart ? latest.period_end : weekStart;
  const rows = await transaction<SettlementRow>('settlements')
    .insert({
      payee_id: payee.id,
      status: 'open',
      period_start: periodStart,
      ...getPeriodEndAfter(periodStart, payee.time_zone),
      created_at: now,
    })
    .returning('*');
  return getOnlyRow(rows);
}

/** One database transaction per payee, so that no payment waits for the whole run. */
export async function closeEndedSettlements({ database, clock }: Context): Promise<void> {
  const payeeIds = await database<SettlementRow>('settlements')
    .where({ status: 'open' })
    .where('closes_at', '<=', clock.now())
    .pluck('payee_id');
  for (const payeeId of payeeIds) {
    await database.transaction(async (transaction) => {
      const payee = await lockPayee(transaction, payeeId);
      await advanceLatestSettlement(transaction, payee, clock.now());
    });
  }
}
