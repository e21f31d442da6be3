import { DAY_MS } from '@halal/domain/time';
import type { CauseRow } from '@halal/server/features/causes/service';
import type { Context } from '@halal/server/infrastructure/context';
import { getOnlyRow } from '@halal/server/infrastructure/database';
import type { DemoAccounts } from '../accounts.ts';
import { createDemoPhoto } from '../photos.ts';

const NEWEST_CAUSE_AGE_DAYS = 480;
const FICTION_NOTICE = 'This is a fictional cause for demonstration.';

const CAUSES = [
  {
    title: 'Repair the community hall roof',
    description:
      'The hall hosts Friday prayers, a weekend school and a lunch club for older neighbours. Rain now comes through in three places.\n\nYour gift pays for new beams, insulation and tiles, so the doors can stay open all year.',
    theme: 'cause-mosque',
    goalMinor: 2_500_000,
    donatedMinor: 1_830_000,
  },
  {
    title: 'Winter food parcels',
    description:
      'Each parcel holds a week of halal groceries for a family of four: rice, lentils, oil, fresh vegetables and chicken.\n\nVolunteers pack them on Saturday mornings and deliver them the same day.',
    theme: 'cause-food',
    goalMinor: 1_000_000,
    donatedMinor: 310_000,
  },
  {
    title: 'A well for Green Valley',
    description:
      'The 600 people of Green Valley walk two hours a day for water. A borehole with a solar pump brings it to the centre of the village.\n\nThe goal includes five years of maintenance.',
    theme: 'cause-water',
    goalMinor: 600_000,
    donatedMinor: 640_000,
  },
  {
    title: 'Books for the Saturday school',
    description:
      'Ninety children share thirty worn books. We want each child to have their own reader, workbook and bag by the start of term.',
    theme: 'cause-education',
    goalMinor: 300_000,
    donatedMinor: 135_000,
  },
  {
    title: 'Warm coats for children',
    description: 'This appeal has ended. Thank you: every child on the list received a coat, a scarf and gloves.',
    theme: 'cause-winter',
    goalMinor: 200_000,
    donatedMinor: 205_000,
  },
] as const;

export interface DemoCause {
  id: string;
  /** What fictional donors other than the demo member give in total. */
  donatedMinor: number;
}

/** Returns the causes, newest first. All are active until their donations have been made. */
export function seedCauses(context: Context, accounts: DemoAccounts): Promise<DemoCause[]> {
  return Promise.all(
    CAUSES.map(async ({ title, description, theme, goalMinor, donatedMinor }, index) => {
      const rows = await context
        .database<CauseRow>('causes')
        .insert({
          title,
          description: `${description}\n\n${FICTION_NOTICE}`,
          photo: await createDemoPhoto(context, accounts, theme),
          goal_minor: goalMinor,
          is_active: true,
          created_at: new Date(context.clock.now().getTime() - (NEWEST_CAUSE_AGE_DAYS + index) * DAY_MS),
        })
        .returning('id');
      return { id: getOnlyRow(rows).id, donatedMinor };
    }),
  );
}
