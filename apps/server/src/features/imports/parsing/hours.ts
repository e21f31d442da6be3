import { openingHoursSchema } from '@halal/contracts/opening-hours';
import type { OpeningHours, OpeningInterval } from '@halal/domain/opening-hours';
import { MINUTES_PER_DAY } from '@halal/domain/time';
import { LRUCache } from 'lru-cache';
import OpeningHoursValue from 'opening_hours';

const DAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const ALL_DAY_INDEXES = [...DAY_NAMES.keys()];
/** OpenStreetMap's own limit for a tag value is 255; people's spelling of a week is longer. */
const MAX_TEXT_LENGTH = 600;

const DAY = `(?:${DAY_NAMES.join('|')})`;
const DAY_RANGE = `(?:${DAY}(?:-${DAY})?|PH)`;
const TIME_RANGE = String.raw`[0-4]\d:[0-5]\d-[0-4]\d:[0-5]\d`;
/** Weekdays, then times or "off": `Mo-Fr,Su 12:00-15:00,18:00-23:00`. */
const RULE_PATTERN = new RegExp(
  `^(?:(?<days>${DAY_RANGE}(?:,${DAY_RANGE})*) )?(?:(?<times>${TIME_RANGE}(?:,${TIME_RANGE})*)(?: open)?|off|closed)$`,
);
/** A comma between one rule's times and the next rule's days. */
const ADDITIONAL_RULE_SEPARATOR = /(?<=\d|off|closed|open),(?=[A-Z])/;

function parseDayIndexes(days: string): number[] {
  // The app has no calendar of public holidays (PH), and shows the regular week.
  const ranges = days.split(',').filter((range) => range !== 'PH');
  return ranges.flatMap((range) => {
    const [first = 0, last = first] = range.split('-').map((name) => DAY_NAMES.indexOf(name));
    const dayCount = ((last - first + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_, offset) => (first + offset) % 7);
  });
}

function parseInterval(timeRange: string): OpeningInterval {
  const [opensAt = 0, closesAt = 0] = timeRange
    .split('-')
    .map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
  return { opensAt, closesAt: closesAt > opensAt ? closesAt : closesAt + MINUTES_PER_DAY };
}

/**
 * Reads the weekly subset of OpenStreetMap's syntax. The library's own evaluation is not used: it ends Friday's
 * 18:00-02:00 at midnight whenever Saturday has a rule, and takes a millisecond for each value.
 */
function parseWeeklyRules(text: string): OpeningHours | null {
  const canonicalText = text.replaceAll('24/7', '00:00-24:00').replace(/ ?([,;-]) ?/g, '$1');
  const weekly: OpeningInterval[][] = DAY_NAMES.map(() => []);
  for (const [groupIndex, ruleGroup] of canonicalText.split(';').filter(Boolean).entries()) {
    for (const [ruleIndex, rule] of ruleGroup.split(ADDITIONAL_RULE_SEPARATOR).entries()) {
      const parts = RULE_PATTERN.exec(rule)?.groups;
      // A later rule without days would replace the whole week, which is rarely what its author meant.
      if (!parts || (groupIndex > 0 && !parts.days)) return null;

      const intervals = parts.times?.split(',').map(parseInterval) ?? [];
      // A rule after a semicolon replaces its days' hours; one after a comma adds to them.
      const isAdditional = ruleIndex > 0 && intervals.length > 0;
      for (const dayIndex of parts.days ? parseDayIndexes(parts.days) : ALL_DAY_INDEXES) {
        const keptIntervals = isAdditional ? (weekly[dayIndex] ?? []) : [];
        weekly[dayIndex] = [...keptIntervals, ...intervals].toSorted((first, second) => first.opensAt - second.opensAt);
      }
    }
  }
  if (weekly.flat().length === 0) return null;
  return openingHoursSchema.safeParse({ weekly, overrides: [] }).data ?? null;
}

/** Rewrites spellings such as `Mon-Fri 9am-5pm` in OpenStreetMap's syntax. Returns null for any other text. */
function correctSpelling(text: string): string | null {
  try {
    const value = new OpeningHoursValue(text);
    // "9-5" would be read as 09:00-05:00.
    const isAmbiguous = value.getStructuredWarnings().some(({ type }) => type.startsWith('ambiguous'));
    return isAmbiguous ? null : value.prettifyValue();
  } catch {
    return null;
  }
}

function parseText(text: string): OpeningHours | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  return parseWeeklyRules(text) ?? parseWeeklyRules(correctSpelling(text) ?? '');
}

// Many listings have the same hours.
const resultsByText = new LRUCache<string, { hours: OpeningHours | null }>({
  max: 5000,
  memoMethod: (text) => ({ hours: parseText(text) }),
});

/** Returns null when `text` is not a regular week: seasons, dates, open ends and comments are never guessed at. */
export function parseHours(text: string): OpeningHours | null {
  return resultsByText.memo(text).hours;
}
