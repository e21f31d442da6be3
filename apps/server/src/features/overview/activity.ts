import { MAX_ACTIVITY_DAY_COUNT, type Activity, type ActivityTotals } from '@halal/contracts/admin-overview';
import { addDays, getLocalDate, HOUR_MS, type LocalDate } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';

/** A day is stored only this long after its end, when every write dated within it has committed. */
const ROLLUP_DELAY_MS = HOUR_MS;

/** Totals each day from `:firstDate` through `:lastDate` that `daily_activity` lacks. */
const MISSING_DAYS_SQL = `
  with days as materialized (
    select day::date as date, day at time zone 'UTC' as starts_at, (day + interval '1 day') at time zone 'UTC' as ends_at
    from generate_series(:firstDate::timestamp, :lastDate::timestamp, interval '1 day') as day
    where not exists (select from daily_activity where date = day::date)
  )
  select date, totals.*,
    (select count(*) from users where created_at >= starts_at and created_at < ends_at) as new_member_count
  from days, lateral (
    select coalesce(sum(amount_minor) filter (where type = 'payment'), 0)::bigint as payment_minor,
      count(*) filter (where type = 'payment') as payment_count,
      coalesce(sum(amount_minor) filter (where type = 'donation'), 0)::bigint as donation_minor,
      count(*) filter (where type = 'donation') as donation_count
    from transactions where succeeded_at >= starts_at and succeeded_at < ends_at
  ) as totals`;

interface DailyActivityRow {
  date: LocalDate;
  payment_minor: number;
  payment_count: number;
  donation_minor: number;
  donation_count: number;
  new_member_count: number;
}

function sumTotals(rows: DailyActivityRow[]): ActivityTotals {
  const sumColumn = (column: Exclude<keyof DailyActivityRow, 'date'>): number =>
    rows.reduce((sum, row) => sum + row[column], 0);
  return {
    paymentMinor: sumColumn('payment_minor'),
    paymentCount: sumColumn('payment_count'),
    donationMinor: sumColumn('donation_minor'),
    donationCount: sumColumn('donation_count'),
    newMemberCount: sumColumn('new_member_count'),
  };
}

/** Reads stored days and computes the others, so the result does not depend on `rollUpActivity` having run. */
export async function loadActivity({ database, clock, config }: Context, dayCount: number): Promise<Activity> {
  const today = getLocalDate(clock.now(), 'UTC');
  const rows = await queryRows<DailyActivityRow>(
    database,
    `select * from daily_activity where date between :firstDate and :lastDate
     union all (${MISSING_DAYS_SQL})
     order by date`,
    { firstDate: addDays(today, 1 - 2 * dayCount), lastDate: today },
  );
  const currentRows = rows.slice(dayCount);
  return {
    currency: config.CURRENCY,
    days: currentRows.map((row) => ({ date: row.date, ...sumTotals([row]) })),
    totals: sumTotals(currentRows),
    previousTotals: sumTotals(rows.slice(0, dayCount)),
  };
}

/** Stores the totals of the finished days that `loadActivity` can be asked for. */
export async function rollUpActivity({ database, clock }: Context): Promise<void> {
  const lastDate = addDays(getLocalDate(new Date(clock.now().getTime() - ROLLUP_DELAY_MS), 'UTC'), -1);
  await database.raw(`insert into daily_activity (${MISSING_DAYS_SQL}) on conflict do nothing`, {
    firstDate: addDays(lastDate, -2 * MAX_ACTIVITY_DAY_COUNT),
    lastDate,
  });
}
