import { expect, test } from 'vitest';
import { normalizeCuisines } from './cuisines.ts';

test('spellings of one cuisine count once', () => {
  expect(normalizeCuisines(['Algérienne;algerian', 'italian_pizza', 'Pizza'])).toEqual(['algerian', 'pizza']);
});

test('a value that names no cuisine is dropped', () => {
  expect(normalizeCuisines(['lunch;dinner;Halal;malay'])).toEqual(['malay']);
});
