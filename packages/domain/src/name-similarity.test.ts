import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { areNamesSimilar } from './name-similarity.ts';

test.each([
  ['Olive Grill', 'OLIVE GRILL'],
  ['Olive Grill', 'The Olive Grill Restaurant'],
  ['Olive Grill', 'Olvie Grill'],
  ['Olive Grill', 'Grill Olive'],
  ['Olive Grill', 'OliveGrill'],
  ['Olive Grill', 'Olive Grill Whitechapel'],
  ["Ali's Kebab", 'Ali’s Kebap House'],
  ['Yeşil Fırın', 'Yesil Firin'],
  ['مَطْعَم الأمل', 'الامل'],
  ['Halal Grill', 'halal grill'],
])('%s is similar to %s', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(true);
});

test.each([
  ['Olive Grill', 'Cedar Grill'],
  ['Halal Grill', 'Halal Kitchen'],
  ['Halal Grill', 'Olive Halal Grill'],
  ['Istanbul Grill', 'Istanbul Market'],
  ['Sushi King', 'Burger King'],
  ['Enjoy Tacos', "O'Tacos"],
  ['Dober Doner', 'Doner KZ'],
  ['Noor Cafe', 'Door Cafe'],
  ['Stall 12', 'Stall 13'],
  ['مطعم الأمل', 'مطعم النور'],
  ['🍗', '🍔'],
])('%s is not similar to %s', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(false);
});

test('similarity is symmetric', async () => {
  const word = fc.constantFrom('olive', 'olvie', 'olives', 'grill', 'market', 'halal', 'noor', 'tree', '12');
  const name = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));

  await fc.assert(
    fc.property(name, name, (first, second) => areNamesSimilar(first, second) === areNamesSimilar(second, first)),
    { seed: 1 },
  );
});
