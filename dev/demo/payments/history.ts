import { isWeekend } from '@halal/domain/badges';
import { addDays, DAY_MS, getLocalDate, HOUR_MS } from '@halal/domain/time';
import { getStartOfDate } from '@halal/server/features/settlements/periods';
import type { Random } from '../random.ts';
import type { DemoCause } from './causes.ts';
import type { DemoMerchants } from './merchants.ts';
import type { DemoTransaction } from './replay.ts';

const TIME_ZONE = 'Europe/London';
const SALES_DAY_COUNT = 35;
const TRADING_DURATION_MS = 10 * HOUR_MS;
const DONATIONS_PER_CAUSE = 10;
const DONATION_STEP_MINOR = 1000;

const MEMBER_PAYMENT_COUNT = 22;
const MEMBER_PAYMENT_INTERVAL_DAYS = 8;
const MEMBER_DONATIONS = [
  { daysAgo: 4, causeIndex: 0, amountMinor: 5000 },
  { daysAgo: 27, causeIndex: 1, amountMinor: 2000 },
  { daysAgo: 58, causeIndex: 0, amountMinor: 4000 },
  { daysAgo: 88, causeIndex: 2, amountMinor: 1000 },
  { daysAgo: 119, causeIndex: 1, amountMinor: 2500 },
  { daysAgo: 149, causeIndex: 2, amountMinor: 1500 },
  { daysAgo: 400, causeIndex: 0, amountMinor: 2500 },
];

export interface HistoryOptions {
  now: Date;
  random: Random;
  memberId: string;
  customerIds: string[];
  merchants: DemoMerchants;
  causes: DemoCause[];
}

function pickAmount(random: Random, minMinor: number, maxMinor: number): number {
  return random.nextInteger(minMinor / 10, maxMinor / 10) * 10;
}

/** Returns a time between 12:00 and 22:00, `daysAgo` days before `now`. */
function pickTradingTime({ now, random }: HistoryOptions, daysAgo: number): Date {
  const midnight = getStartOfDate(addDays(getLocalDate(now, TIME_ZONE), -daysAgo), TIME_ZONE);
  return new Date(midnight.getTime() + 12 * HOUR_MS + random.nextFraction() * TRADING_DURATION_MS);
}

/** Today's sales end just before `now` at any hour, so that the dashboard is never empty. */
function pickTimeToday({ now, random }: HistoryOptions): Date {
  const elapsedMs = now.getTime() - getStartOfDate(getLocalDate(now, TIME_ZONE), TIME_ZONE).getTime();
  return new Date(now.getTime() - random.nextFraction() * Math.min(elapsedMs, TRADING_DURATION_MS));
}

interface SalesPlan {
  qrCode: string;
  todayCount: number;
  dailyCount: number;
  maxAmountMinor: number;
}

function planSales(options: HistoryOptions, plan: SalesPlan): DemoTransaction[] {
  const { random, customerIds } = options;
  const times = [
    ...Array.from({ length: plan.todayCount }, () => pickTimeToday(options)).toSorted(
      (first, second) => second.getTime() - first.getTime(),
    ),
    ...Array.from({ length: plan.dailyCount * SALES_DAY_COUNT }, (_, index) =>
      pickTradingTime(options, 1 + (index % SALES_DAY_COUNT)),
    ),
  ];
  return times.map((time, index) => ({
    time,
    userId: random.pickItem(customerIds),
    recipient: { type: 'payment', qrCode: plan.qrCode },
    amountMinor: pickAmount(random, 300, plan.maxAmountMinor),
    status: index % 40 === 2 ? 'refunded' : 'succeeded',
  }));
}

function planDonations(options: HistoryOptions, cause: DemoCause): DemoTransaction[] {
  const { random, customerIds } = options;
  const weights = Array.from({ length: DONATIONS_PER_CAUSE }, () => random.nextInteger(4, 10));
  const stepsPerWeight = cause.donatedMinor / DONATION_STEP_MINOR / weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => ({
    time: pickTradingTime(options, random.nextInteger(1, 120)),
    userId: random.pickItem(customerIds),
    recipient: { type: 'donation', causeId: cause.id },
    amountMinor: Math.round(weight * stepsPerWeight) * DONATION_STEP_MINOR,
    status: 'succeeded',
  }));
}

/** The member pays on weekdays only, which leaves Weekend Warrior to be earned. */
function pickWeekdayTime(options: HistoryOptions, daysAgo: number): Date {
  const time = pickTradingTime(options, daysAgo);
  return isWeekend(time, TIME_ZONE) ? new Date(time.getTime() - 2 * DAY_MS) : time;
}

function planMemberHistory(options: HistoryOptions): DemoTransaction[] {
  const { random, memberId: userId, merchants, causes } = options;
  const { oliveGrill, ownersCafe, others } = merchants;
  const recentPayments = [
    { daysAgo: 1, qrCode: oliveGrill, amountMinor: 1240, status: 'succeeded' },
    { daysAgo: 3, qrCode: ownersCafe, amountMinor: 680, status: 'succeeded' },
    { daysAgo: 5, qrCode: oliveGrill, amountMinor: 950, status: 'refunded' },
    { daysAgo: 6, qrCode: ownersCafe, amountMinor: 1413, status: 'declined' },
  ] as const;
  const olderPayments = Array.from({ length: MEMBER_PAYMENT_COUNT }, (_, index) => ({
    daysAgo: (index + 1) * MEMBER_PAYMENT_INTERVAL_DAYS,
    qrCode: random.pickItem(others),
    amountMinor: pickAmount(random, 600, 7000),
    status: 'succeeded' as const,
  }));

  const payments = [...recentPayments, ...olderPayments].map(
    ({ daysAgo, qrCode, amountMinor, status }): DemoTransaction => ({
      time: pickWeekdayTime(options, daysAgo),
      userId,
      recipient: { type: 'payment', qrCode },
      amountMinor,
      status,
    }),
  );
  const donations = causes.flatMap((cause, index) =>
    MEMBER_DONATIONS.filter(({ causeIndex }) => causeIndex === index).map(
      ({ daysAgo, amountMinor }): DemoTransaction => ({
        time: pickTradingTime(options, daysAgo),
        userId,
        recipient: { type: 'donation', causeId: cause.id },
        amountMinor,
        status: 'succeeded',
      }),
    ),
  );
  return [...payments, ...donations];
}

/** Returns the fictional transactions, oldest first. */
export function planHistory(options: HistoryOptions): DemoTransaction[] {
  const { merchants, causes } = options;
  return [
    ...planSales(options, { qrCode: merchants.oliveGrill, todayCount: 23, dailyCount: 3, maxAmountMinor: 4800 }),
    ...planSales(options, { qrCode: merchants.ownersCafe, todayCount: 6, dailyCount: 1, maxAmountMinor: 1600 }),
    ...causes.flatMap((cause) => planDonations(options, cause)),
    ...planMemberHistory(options),
  ].toSorted((first, second) => first.time.getTime() - second.time.getTime());
}
