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

const CUISINE_GROUPS: [IconSource, string[]][] = [
  [Beef, ['steak', 'butcher', 'meat', 'brazilian']],
  [CakeSlice, ['dessert', 'cake', 'ice cream', 'crepe', 'sweets']],
  [
    CookingPot,
    ['indian', 'pakistani', 'bangladeshi', 'curry', 'moroccan', 'algerian', 'tunisian', 'somali', 'african', 'yemeni'],
  ],
  [Croissant, ['bakery', 'breakfast', 'french']],
  [Drumstick, ['chicken', 'fried chicken', 'wings', 'peri peri', 'caribbean']],
  [Fish, ['fish', 'seafood', 'fish and chips', 'sushi', 'japanese']],
  [Flame, ['kebab', 'turkish', 'grill', 'barbecue', 'afghan', 'persian', 'shawarma']],
  [Hamburger, ['burger', 'american']],
  [Pizza, ['pizza', 'italian']],
  [Salad, ['lebanese', 'syrian', 'palestinian', 'falafel', 'middle eastern', 'mediterranean', 'arab', 'greek']],
  [Sandwich, ['sandwich', 'tacos', 'french tacos', 'mexican']],
  [Soup, ['malay', 'malaysian', 'indonesian', 'chinese', 'thai', 'asian', 'noodle', 'uyghur', 'korean', 'vietnamese']],
];

export function findCuisineIcon(cuisines: string[]): IconSource | undefined {
  return cuisines.map((cuisine) => CUISINE_GROUPS.find(([, names]) => names.includes(cuisine))?.[0]).find(Boolean);
}
