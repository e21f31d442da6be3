import { normalizeName } from './names.ts';

const CUISINE_SYNONYMS = new Map([
  ['arabic', 'arab'],
  ['afghani', 'afghan'],
  ['bbq', 'barbecue'],
  ['biriyani', 'biryani'],
  ['burgers', 'burger'],
  ['coffee shop', 'coffee'],
  ['doner', 'kebab'],
  ['doner kebab', 'kebab'],
  ['hamburger', 'burger'],
  ['iranian', 'persian'],
  ['kebap', 'kebab'],
  ['nepali', 'nepalese'],
  ['noodles', 'noodle'],
  ['snacks', 'snack'],
  ['steak house', 'steak'],
  ['steakhouse', 'steak'],
  ['wraps', 'wrap'],
]);

/** Values that data sources put in a cuisine field but that name no cuisine. */
const IGNORED_CUISINES = new Set(['', 'halal', 'regional', 'local', 'other', 'yes', 'restaurant']);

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
