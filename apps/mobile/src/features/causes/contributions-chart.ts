import type { Contributions } from '@halal/contracts/causes';
import { formatMoney } from '@halal/domain/money';
import type { Bar } from '../../ui/bar-chart.tsx';
import { formatMonth, formatQuantity } from '../../ui/format.ts';

/** The middle of a month is in that month in every time zone. */
function formatMonthKey(month: string): string {
  return formatMonth(`${month}-15T12:00:00Z`);
}

export function buildMonthBars({ months }: Contributions): Bar[] {
  return months.map(({ month, totalMinor }, index) => ({
    value: totalMinor,
    label: formatMonthKey(month).charAt(0),
    isHighlighted: index === months.length - 1,
  }));
}

export function describeMonths({ months, currency }: Contributions): string {
  const totals = months
    .filter(({ totalMinor }) => totalMinor > 0)
    .map(({ month, totalMinor }) => `${formatMonthKey(month)}: ${formatMoney(totalMinor, currency)}`);
  return totals.join(', ') || 'No donations in the last 12 months';
}

export function formatDonationCounts({ donationCount, causeCount }: Contributions): string {
  return donationCount === 0
    ? 'No donations yet'
    : `${formatQuantity(donationCount, 'donation')} · ${formatQuantity(causeCount, 'cause')}`;
}
