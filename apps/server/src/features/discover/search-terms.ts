import { normalizeName } from '@halal/domain/names';
import type { Database } from '../../infrastructure/database.ts';
import { findSimilarWords } from './spelling.ts';

const MAX_WORD_COUNT = 10;
const MIN_JOINED_PART_LENGTH = 2;
const MAX_JOINED_WORD_LENGTH = 20;

/** Words that people add to a name that does not have them. */
const OPTIONAL_WORDS = new Set(['the', 'and', 'n', 'halal', 'restaurant', 'cafe', 'shop']);

/**
 * Established spellings of one word. They match each other as good matches; otherwise `kebap` in London would list
 * every Kebap in Germany before the Kebab next door.
 */
const SPELLING_GROUPS = [
  ['kebab', 'kebap', 'kabab', 'kabob'],
  ['shawarma', 'shwarma', 'shawerma', 'schawarma', 'chawarma', 'shoarma'],
  ['biryani', 'biriyani', 'biriani', 'briyani'],
  ['doner', 'donner', 'doener'],
  ['falafel', 'felafel'],
  ['halal', 'halaal', 'hallal', 'helal'],
];

/** Returns distinct words of only letters and digits, which are safe to quote in a tsquery. */
export function parseSearchWords(text: string): string[] {
  const words = normalizeName(text).split(' ');
  return [...new Set(words)].filter((word) => word !== '').slice(0, MAX_WORD_COUNT);
}

function buildWordQuery(word: string): string {
  const spellings = SPELLING_GROUPS.find((group) => group.includes(word)) ?? [word];
  return `(${spellings.map((spelling) => `'${spelling}':*`).join(' | ')})`;
}

/** Returns the tsquery of a good match: each of `words` starts a word of the name, in any order. */
export function buildPrefixQuery(words: string[]): string {
  return words.map(buildWordQuery).join(' & ');
}

/** Returns a tsquery for each way to read `word` as two words, such as `alnoor` for `Al Noor`. */
function listSplitQueries(word: string): string[] {
  const letters = Array.from(word);
  if (letters.length > MAX_JOINED_WORD_LENGTH) return [];

  const queries: string[] = [];
  for (let index = MIN_JOINED_PART_LENGTH; index <= letters.length - MIN_JOINED_PART_LENGTH; index++) {
    queries.push(`'${letters.slice(0, index).join('')}' & '${letters.slice(index).join('')}'`);
  }
  return queries;
}

async function buildAlternativesQuery(database: Database, word: string): Promise<string> {
  const similarWords = await findSimilarWords(database, word);
  const alternatives = [
    buildWordQuery(word),
    ...similarWords.map((similar) => `'${similar}'`),
    ...listSplitQueries(word),
  ];
  return `(${alternatives.join(' | ')})`;
}

/** Returns the tsquery of an approximate match. It includes the good matches. */
export async function buildApproximateQuery(database: Database, words: string[]): Promise<string> {
  const requiredWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  const queries = await Promise.all(
    (requiredWords.length > 0 ? requiredWords : words).map((word) => buildAlternativesQuery(database, word)),
  );
  // Names are stored without apostrophes, so `nando s` must also match as one word.
  return `${queries.join(' & ')} | '${words.join('')}':*`;
}
