import type { Contributions } from '@halal/contracts/causes';
import { getLocalDate } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { CauseRow } from './service.ts';

const CHART_MONTH_COUNT = 12;

interface DonationRow {
  cause_id: string;
  amount_minor: number;
  created_at: Date;
}

function sumDonations(donations: DonationRow[] = []): { totalMinor: number; donationCount: number } {
  return {
    totalMinor: donations.reduce((total, donation) => total + donation.amount_minor, 0),
    donationCount: donations.length,
  };
}

/** Returns the `CHART_MONTH_COUNT` months that end with `lastMonth`, oldest first, as `YYYY-MM`. */
function listChartMonths(lastMonth: string): string[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const firstDay = new Date(`${lastMonth}-01`);
    firstDay.setUTCMonth(firstDay.getUTCMonth() - (CHART_MONTH_COUNT - 1 - index));
    return firstDay.toISOString().slice(0, 7);
  });
}

/** Groups in the server, because PostgreSQL may not know every `timeZone` name that a phone reports. */
export async function summarizeContributions(
  context: Context,
  userId: string,
  timeZone: string,
): Promise<Contributions> {
  const donations = await context
    .database('transactions')
    .where({ user_id: userId, type: 'donation', status: 'succeeded' })
    .select<DonationRow[]>('cause_id', 'amount_minor', 'created_at');
  const getMonth = (instant: Date): string => getLocalDate(instant, timeZone).slice(0, 7);
  const donationsByMonth = Map.groupBy(donations, (donation) => getMonth(donation.created_at));
  const donationsByYear = Map.groupBy(donations, (donation) => Number(getMonth(donation.created_at).slice(0, 4)));
  const donationsByCauseId = Map.groupBy(donations, (donation) => donation.cause_id);
  const causes = await context
    .database<CauseRow>('causes')
    .whereIn('id', [...donationsByCauseId.keys()])
    .select('id', 'title', 'photo');

  return {
    ...sumDonations(donations),
    currency: context.config.CURRENCY,
    causeCount: causes.length,
    months: listChartMonths(getMonth(context.clock.now())).map((month) => ({
      month,
      ...sumDonations(donationsByMonth.get(month)),
    })),
    years: [...donationsByYear]
      .map(([year, yearDonations]) => ({ year, ...sumDonations(yearDonations) }))
      .toSorted((first, second) => second.year - first.year),
    causes: causes
      .map((cause) => ({ ...cause, ...sumDonations(donationsByCauseId.get(cause.id)) }))
      .toSorted((first, second) => second.totalMinor - first.totalMinor),
  };
}
