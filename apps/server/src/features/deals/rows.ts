import type { Deal } from '@halal/contracts/deals';
import { getDealState } from '@halal/domain/deals';
import type { LocalDate } from '@halal/domain/time';

export interface DealRow {
  id: string;
  business_id: string;
  title: string;
  description: string;
  starts_on: LocalDate;
  ends_on: LocalDate;
  code: string | null;
  photo: string | null;
  is_published: boolean;
  is_taken_down: boolean;
  announced_at: Date | null;
  idempotency_key: string | null;
  created_at: Date;
}

/** `today` is the date in the business's time zone. */
export function toDeal(row: DealRow, today: LocalDate): Deal {
  const schedule = { isPublished: row.is_published, startsOn: row.starts_on, endsOn: row.ends_on };
  return {
    ...schedule,
    id: row.id,
    businessId: row.business_id,
    title: row.title,
    description: row.description,
    code: row.code,
    photo: row.photo,
    isTakenDown: row.is_taken_down,
    state: getDealState(schedule, today),
  };
}
