import type { BusinessSummary } from '@halal/contracts/businesses';
import { normalizeName } from '@halal/domain/names';
import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Hamburger from 'lucide-react-native/icons/hamburger';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import type { IconSource } from '../../ui/icon.tsx';
import { CATEGORY_STYLES } from './categories.ts';

/** Cuisines, and words that name them in a business's name, separated by commas. */
const TERM_GROUPS: [IconSource, string][] = [
  [Beef, 'steak, steakhouse, brazilian, meat, meats, butcher, butchers'],
  [Beef, 'boucherie, viande, viandes, carnicería, macelleria, metzgerei, slagerij, ملحمة'],
  [CakeSlice, 'dessert, desserts, cake, ice cream, crepe, donut, sweets, حلويات'],
  [Coffee, 'coffee, café, tea, chai, kopi, warkop, kopitiam, مقهى, كافيه, كوفي'],
  [CookingPot, 'indian, pakistani, bangladeshi, curry, biryani, tandoori, karahi, kandar, mamak'],
  [CookingPot, 'moroccan, algerian, tunisian, somali, african, yemeni, couscous, mandi, مندي'],
  [Croissant, 'bakery, breakfast, french, boulangerie, pâtisserie, مخبز'],
  [CupSoda, 'juice, bubble tea, عصير'],
  [Drumstick, 'chicken, fried chicken, wings, peri peri, caribbean, poulet, ayam, دجاج'],
  [Fish, 'fish, seafood, fish and chips, sushi, japanese, أسماك'],
  [Flame, 'turkish, afghan, persian, grill, barbecue, bbq, satay, مشويات'],
  [Flame, 'kebab, kebabs, kebap, döner, shawarma, كباب, شاورما'],
  [Hamburger, 'burger, burgers, american, برجر'],
  [Pizza, 'pizza, pizzeria, italian, pasta, بيتزا'],
  [Salad, 'lebanese, syrian, palestinian, middle eastern, mediterranean, arab, greek, salad, falafel, فلافل'],
  [Sandwich, 'sandwich, tacos, french tacos, mexican, tex mex'],
  [Soup, 'malay, malaysian, indonesian, chinese, thai, asian, uyghur, korean, vietnamese'],
  [Soup, 'noodle, ramen, nasi, mee, wok, warung'],
];

const ICONS_BY_TERM = new Map(
  TERM_GROUPS.flatMap(([icon, terms]) => terms.split(',').map((term) => [normalizeName(term), icon] as const)),
);

/** What a shop sells. "Turkish Food Market" is not a grill. */
const GROCERY_ICONS: IconSource[] = [Beef, CakeSlice, Croissant, Drumstick, Fish];

function listTermIcons(terms: string[]): IconSource[] {
  return terms.flatMap((term) => ICONS_BY_TERM.get(term) ?? []);
}

function findNameIcon({ name, category }: Pick<BusinessSummary, 'name' | 'category'>): IconSource | undefined {
  const icons = listTermIcons(normalizeName(name).split(' '));
  if (category === 'restaurant' || category === 'cafe') return icons[0];
  // Other categories sell no food, so a name such as "Italian Tailors" says nothing about it.
  return category === 'grocery' ? icons.find((icon) => GROCERY_ICONS.includes(icon)) : undefined;
}

/** Many imported listings have no cuisine, so the words of the name come next, and then the category. */
export function selectCoverIcon(business: Pick<BusinessSummary, 'name' | 'category' | 'cuisines'>): IconSource {
  return listTermIcons(business.cuisines)[0] ?? findNameIcon(business) ?? CATEGORY_STYLES[business.category].icon;
}
