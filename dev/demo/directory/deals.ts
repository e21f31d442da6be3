import { addDays, type LocalDate } from '@halal/domain/time';
import { upsertUser } from '@halal/server/features/auth/users';
import type { BusinessRow } from '@halal/server/features/businesses/rows';
import type { Context } from '@halal/server/infrastructure/context';
import { DEMO_BUSINESS_NAMES } from './featured-businesses.ts';

/** The dates are days from today. */
type DemoDeal = [businessName: string, title: string, description: string, start: number, end: number, code?: string];

const { oliveGrill, ownersCafe } = DEMO_BUSINESS_NAMES;

const PUBLISHED_DEALS: DemoDeal[] = [
  [
    oliveGrill,
    '20% off the mixed grill',
    'Sunday to Thursday, eating in. Show the code when you order.',
    -6,
    3,
    'OLIVE20',
  ],
  [oliveGrill, 'Family platter for £39', 'Feeds four, with bread, salad and tea.', 10, 40],
  [oliveGrill, 'Free baklava with any main', 'One piece for each main course.', -30, -1],
  [ownersCafe, 'Coffee and simit for £4', 'Every morning until 11.', -10, 9],
  ['Dapur Melati', 'Nasi lemak lunch for £7', 'Weekdays from 12 to 3, with iced tea.', -4, 5],
  ['Pistachio Lane', 'Two künefe for one', 'After 6 pm, eating in.', -2, 0, 'SWEET2'],
  ['Noor Modest Wear', '30% off winter abayas', 'In store, while stock lasts.', -8, 6, 'WINTER30'],
  ['Barakah Grocers', 'Medjool dates, 1 kg for £8', 'New season. Three boxes per customer.', -3, 11],
  ['Saffron House', 'Biryani night: second one half price', 'Every evening from 5.', -12, 1],
  ['Sharp Line Barbers', 'Cut and hot towel for £15', 'Walk in before noon.', -5, 13],
  ['Cedar & Thyme', 'Free mezze with two mains', 'Choose hummus, mutabbal or fattoush.', -1, 7, 'MEZZE'],
  ['Qalam Books', "Three children's books for two", 'The cheapest is free.', -9, 12],
  ['Smash Republic', 'Students get 15% off', 'Show your student card.', -20, 60],
  ['Pink Chai Parlour', 'Your fifth chai is free', 'Ask for a stamp card.', -15, 45],
  ['Ravi Karahi', 'Weekend nihari breakfast for £9', 'With naan and chai.', 4, 30],
  ['Dar Zitoun', 'Tagine for two for £25', 'With couscous and mint tea.', -21, -2],
];

const DRAFT_DEALS: DemoDeal[] = [
  [oliveGrill, 'Iftar set menu', 'Dates, soup, a grill of your choice and dessert.', 28, 57, 'IFTAR'],
];

/** A business shows deals only when it has an owner. */
async function assignOwner({ database, clock }: Context, business: BusinessRow): Promise<void> {
  const email = `${business.search_name.replaceAll(' ', '-')}@example.com`;
  const owner = await upsertUser(database, email, `${business.name} team`, clock.now());
  await database<BusinessRow>('businesses')
    .where({ id: business.id })
    .update({ owner_id: owner.id, is_declared_by_owner: true });
}

export async function seedDeals(context: Context, businesses: BusinessRow[], today: LocalDate): Promise<void> {
  const now = context.clock.now();
  for (const deal of [...PUBLISHED_DEALS, ...DRAFT_DEALS]) {
    const [businessName, title, description, start, end, code] = deal;
    const business = businesses.find(({ name }) => name === businessName);
    if (!business) throw new Error(`businessName=${businessName} is not a demo business`);
    if (!business.owner_id) await assignOwner(context, business);

    const isPublished = PUBLISHED_DEALS.includes(deal);
    await context.database('deals').insert({
      business_id: business.id,
      title,
      description,
      code,
      starts_on: addDays(today, start),
      ends_on: addDays(today, end),
      photo: business.photos[1] ?? business.photos[0],
      is_published: isPublished,
      announced_at: isPublished && start <= 0 ? now : null,
      created_at: now,
    });
  }
}
