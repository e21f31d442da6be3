import type { LocalDate } from './time.ts';

export const LIMITED_TIME_DAY_COUNT = 14;

export const DEAL_STATES = ['draft', 'scheduled', 'live', 'ended'] as const;
export type DealState = (typeof DEAL_STATES)[number];

export interface DealSchedule {
  isPublished: boolean;
  startsOn: LocalDate;
  endsOn: LocalDate;
}

/** A deal runs through the whole of `endsOn`. `today` is the date in the business's time zone. */
export function getDealState(deal: DealSchedule, today: LocalDate): DealState {
  if (deal.endsOn < today) return 'ended';
  if (!deal.isPublished) return 'draft';
  return deal.startsOn > today ? 'scheduled' : 'live';
}
