import { normalizeName } from '@halal/domain/names';
import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Hamburger from 'lucide-react-native/icons/hamburger';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import type { IconSource } from '../../ui/icon.tsx';

/** Cuisines, and words that name them in a business's name. */
const CUISINE_GROUPS: [IconSource, string[]][] = [
  [Beef, ['steak', 'butcher', 'meat', 'brazilian', 'butchers', 'boucherie', 'steakhouse']],
  [CakeSlice, ['dessert', 'cake', 'ice cream', 'crepe', 'sweets']],
  [
    CookingPot,
    [
      'indian',
      'pakistani',
      'bangladeshi',
      'curry',
      'moroccan',
      'algerian',
      'tunisian',
      'somali',
      'african',
      'yemeni',
      'biryani',
      'tandoori',
      'karahi',
      'couscous',
      'kandar',
    ],
  ],
  [Croissant, ['bakery', 'breakfast', 'french', 'boulangerie', 'patisserie']],
  [Drumstick, ['chicken', 'fried chicken', 'wings', 'peri peri', 'caribbean', 'poulet', 'ayam']],
  [Fish, ['fish', 'seafood', 'fish and chips', 'sushi', 'japanese']],
  [Flame, ['kebab', 'turkish', 'grill', 'barbecue', 'afghan', 'persian', 'shawarma', 'doner', 'bbq', 'satay']],
  [Hamburger, ['burger', 'american', 'burgers']],
  [Pizza, ['pizza', 'italian', 'pizzeria']],
  [Salad, ['lebanese', 'syrian', 'palestinian', 'falafel', 'middle eastern', 'mediterranean', 'arab', 'greek']],
  [Sandwich, ['sandwich', 'tacos', 'french tacos', 'mexican']],
  [
    Soup,
    [
      'malay',
      'malaysian',
      'indonesian',
      'chinese',
      'thai',
      'asian',
      'noodle',
      'uyghur',
      'korean',
      'vietnamese',
      'nasi',
      'mee',
      'wok',
    ],
  ],
];

function findTermIcon(terms: string[]): IconSource | undefined {
  return terms.map((term) => CUISINE_GROUPS.find(([, names]) => names.includes(term))?.[0]).find(Boolean);
}

/** Most imported listings have no cuisine, so the words of `name` are the fallback. */
export function findCuisineIcon(cuisines: string[], name: string): IconSource | undefined {
  return findTermIcon(cuisines) ?? findTermIcon(normalizeName(name).split(' '));
}
