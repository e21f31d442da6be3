import { normalizeName } from './names.ts';

const CUISINE_SYNONYMS = new Map([
  ['afghani', 'afghan'],
  ['algerienne', 'algerian'],
  ['arabian', 'arab'],
  ['arabic', 'arab'],
  ['bbq', 'barbecue'],
  ['biriyani', 'biryani'],
  ['burgers', 'burger'],
  ['coffee shop', 'coffee'],
  ['crepes', 'crepe'],
  ['desserts', 'dessert'],
  ['doner', 'kebab'],
  ['doner kebab', 'kebab'],
  ['frites', 'fries'],
  ['gyro', 'gyros'],
  ['hamburger', 'burger'],
  ['hotdog', 'hot dog'],
  ['iranian', 'persian'],
  ['italian pizza', 'pizza'],
  ['kabab', 'kebab'],
  ['kabob', 'kebab'],
  ['kebap', 'kebab'],
  ['nepali', 'nepalese'],
  ['noodles', 'noodle'],
  ['pakistan', 'pakistani'],
  ['snacks', 'snack'],
  ['steak house', 'steak'],
  ['steakhouse', 'steak'],
  ['wraps', 'wrap'],
]);

/** Values that data sources put in a cuisine field but that name no cuisine. */
const IGNORED_CUISINES = new Set([
  '',
  'halal',
  'regional',
  'local',
  'other',
  'yes',
  'restaurant',
  'halal food',
  'muslim',
  'traditional',
  'daerahregional',
  'lunch',
  'dinner',
  'delivery',
]);

export function normalizeCuisine(cuisine: string): string {
  const name = normalizeName(cuisine);
  return CUISINE_SYNONYMS.get(name) ?? name;
}

/** Returns distinct normalized cuisines. Each of `values` may itself be a delimited list. */
export function normalizeCuisines(values: string[]): string[] {
  const cuisines = values.flatMap((value) => value.split(/[;,/|]/)).map(normalizeCuisine);
  return [...new Set(cuisines)].filter((cuisine) => !IGNORED_CUISINES.has(cuisine));
}

/** Formats a normalized cuisine for display: `middle eastern` becomes `Middle Eastern`. */
export function formatCuisine(cuisine: string): string {
  return cuisine
    .split(' ')
    .map((word) => (word === 'and' ? word : word.charAt(0).toUpperCase() + word.slice(1)))
    .join(' ');
}
