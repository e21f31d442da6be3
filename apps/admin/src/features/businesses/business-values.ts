import type { BusinessProfile } from '@halal/contracts/businesses';
import type { Coordinates } from '@halal/domain/distance';
import { groupDays } from '@halal/domain/hours-editing';
import { formatMinuteOfDay, type OpeningHours, type OpeningInterval } from '@halal/domain/opening-hours';
import { formatDate, formatDateRange } from '../../ui/format.ts';
import { CATEGORY_STYLES, formatCuisines, HALAL_STATUS_LABELS, MENU_SCOPE_LABELS, WEEKDAY_NAMES } from './labels.ts';

/** Any part of a listing: all of it, an application's details, or the fields of one change. */
export type BusinessValues = Partial<BusinessProfile> & { maskedPayoutAccount?: string | null };

export function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function formatIntervals(intervals: OpeningInterval[]): string {
  const ranges = intervals.map(
    ({ opensAt, closesAt }) => `${formatMinuteOfDay(opensAt)}–${formatMinuteOfDay(closesAt)}`,
  );
  return ranges.join(', ') || 'Closed';
}

/** Returns one line for each run of days with the same hours, and one for each override. */
function formatHours({ weekly, overrides }: OpeningHours): string {
  const lines = groupDays(weekly).map(({ firstDayIndex, lastDayIndex, intervals }) => {
    const dayNames = [...new Set([firstDayIndex, lastDayIndex])].map((index) => WEEKDAY_NAMES[index]?.slice(0, 3));
    return `${dayNames.join('–')}: ${formatIntervals(intervals)}`;
  });
  const overrideLines = overrides.map(
    ({ label, startsOn, endsOn, intervals }) =>
      `${label} (${formatDateRange(startsOn, endsOn)}): ${formatIntervals(intervals)}`,
  );
  return [...lines, ...overrideLines].join('\n');
}

function formatYesNo(value: boolean | null | undefined): string | undefined {
  if (typeof value !== 'boolean') return undefined;
  return value ? 'Yes' : 'No';
}

/** Returns the text of each field by its label, in display order. The text of an unknown value is empty. */
export function describeBusinessValues(values: BusinessValues): Record<string, string | null | undefined> {
  const { lat, lng } = values;
  return {
    Name: values.name,
    Category: values.category && CATEGORY_STYLES[values.category].label,
    Cuisines: values.cuisines && formatCuisines(values.cuisines),
    Address: values.address,
    Position: lat === undefined || lng === undefined ? undefined : formatPosition({ lat, lng }),
    Phone: values.phone,
    Website: values.website,
    Hours: values.hours && formatHours(values.hours),
    'Halal status': values.halalStatus && HALAL_STATUS_LABELS[values.halalStatus],
    Certifier: values.certifier,
    'Certificate number': values.certificateNumber,
    'Certificate expiry': values.certificateExpiresOn && formatDate(values.certificateExpiresOn),
    'Muslim-owned': formatYesNo(values.isMuslimOwned),
    'Halal menu': values.menuScope && MENU_SCOPE_LABELS[values.menuScope],
    'Serves alcohol': formatYesNo(values.servesAlcohol),
    'Hand-slaughtered': formatYesNo(values.isHandSlaughtered),
    'Prayer space': formatYesNo(values.hasPrayerSpace),
    'Payout account': values.maskedPayoutAccount,
  };
}
