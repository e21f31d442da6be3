import { DAY_MS } from './time.ts';

export const MIN_VISIT_INTERVAL_MS = DAY_MS;
export const MAX_VISIT_AGE_MS = 7 * DAY_MS;

/** Whether a visit at `timeMs` is far enough from the visit at `otherVisitTime` to count as a new one. */
export function isNewVisit(otherVisitTime: string | null, timeMs: number): boolean {
  return otherVisitTime === null || Math.abs(timeMs - Date.parse(otherVisitTime)) >= MIN_VISIT_INTERVAL_MS;
}
