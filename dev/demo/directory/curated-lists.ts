import type { BusinessRow } from '@halal/server/features/businesses/rows';
import type { Context } from '@halal/server/infrastructure/context';
import { getOnlyRow } from '@halal/server/infrastructure/database';
import { DEMO_BUSINESS_NAMES } from './featured-businesses.ts';

const { oliveGrill, ownersCafe, longName } = DEMO_BUSINESS_NAMES;

const BUSINESS_NAMES_BY_TITLE = {
  'Best charcoal grills': [oliveGrill, 'Ember Ocakbaşı', 'Khyber Coals', 'Caspian Coals', 'Satay Senja', 'Char Yard'],
  'Weekend brunch': [ownersCafe, 'Sunday Shakshuka', 'Early Bird Brunch', 'Yeşil Fırın', 'Fig Tree Café'],
  'The biryani trail': ['Saffron House', 'Old Dhaka Kacchi', longName, 'Charminar Biryani', 'Dum Pot', 'Indus Table'],
  'Modest fashion': ['Noor Modest Wear', 'The Abaya Edit', 'Drape Studio', 'Thobe & Thread', 'Safa Silks'],
  'Something sweet': ['Pistachio Lane', 'Künefe Kings', 'Pink Chai Parlour', 'Mishti Mahal', 'Honey & Filo'],
  'Gifts for Eid': ['Qalam Books', 'Oud & Amber', 'Zellige Home', 'Warda Florist', 'Medjool Market'],
};

export async function seedCuratedLists({ database, clock }: Context, businesses: BusinessRow[]): Promise<void> {
  const idsByName = new Map(businesses.map(({ name, id }) => [name, id]));
  for (const [listIndex, [title, businessNames]] of Object.entries(BUSINESS_NAMES_BY_TITLE).entries()) {
    const list = getOnlyRow<{ id: string }>(
      await database('curated_lists').insert({ title, sort_order: listIndex, created_at: clock.now() }).returning('id'),
    );
    await database('curated_list_entries').insert(
      businessNames.map((name, index) => ({ list_id: list.id, business_id: idsByName.get(name), sort_order: index })),
    );
  }
}
