import Beef from 'lucide-react-native/icons/beef';
import Flame from 'lucide-react-native/icons/flame';
import Pizza from 'lucide-react-native/icons/pizza';
import { CATEGORY_STYLES } from './categories.ts';
import { selectCoverIcon } from './cover-icons.ts';

function selectIconByName(name, category) {
  return selectCoverIcon({ name, category, cuisines: [] });
}

test('the cuisine takes precedence over the name', () => {
  expect(selectCoverIcon({ name: 'Kebab Corner', category: 'restaurant', cuisines: ['pizza'] })).toBe(Pizza);
});

test.each(['Kebab Corner', 'İlkim DÖNER', 'شاورما الأمل'])(
  'without a cuisine, a word of %s selects the icon',
  (name) => {
    expect(selectIconByName(name, 'restaurant')).toBe(Flame);
  },
);

test('a term inside a longer word does not match', () => {
  expect(selectIconByName('The Meeting Room', 'restaurant')).toBe(CATEGORY_STYLES.restaurant.icon);
});

test("a grocery's name selects the icon of what it sells", () => {
  expect(selectIconByName('Turkish Butchers', 'grocery')).toBe(Beef);
});

test.each([
  ['Turkish Food Market', 'grocery'],
  ['Italian Tailors', 'fashion'],
])('%s keeps the icon of its category, %s', (name, category) => {
  expect(selectIconByName(name, category)).toBe(CATEGORY_STYLES[category].icon);
});
