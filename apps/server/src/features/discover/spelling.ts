import { isWithinEdits } from '@halal/domain/edit-distance';
import { queryRows, type Database } from '../../infrastructure/database.ts';

// In letters of the typed word. A shorter word would be similar to too many others.
const MIN_LENGTH_FOR_INFIX = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_INCOMPLETE_WORD = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const MAX_CANDIDATE_COUNT = 200;
const MAX_SIMILAR_WORD_COUNT = 30;

/** Names in these scripts have no spaces between words, so a part of any length is a word. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

function isSimilarWord(typedWord: string, word: string): boolean {
  const { length } = typedWord;
  if (word.includes(typedWord)) return true;
  if (length < MIN_LENGTH_FOR_ONE_EDIT) return false;
  if (isWithinEdits(typedWord, word, length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2)) return true;
  if (length < MIN_LENGTH_FOR_INCOMPLETE_WORD) return false;
  return [length, length + 1].some((prefixLength) => isWithinEdits(typedWord, word.slice(0, prefixLength), 1));
}

/** Returns a tsquery for the variants (see `get_word_variants`) that similar words share with `typedWord`. */
function buildVariantQuery(typedWord: string): string {
  const letters = Array.from(typedWord);
  if (letters.length < MIN_LENGTH_FOR_ONE_EDIT) return `'${typedWord}':*`;

  const prefixFlag = letters.length < MIN_LENGTH_FOR_INCOMPLETE_WORD ? '' : ':*';
  const deletions = letters.map((_, index) => `'${letters.toSpliced(index, 1).join('')}'${prefixFlag}`);
  return [`'${typedWord}':*`, ...deletions].join(' | ');
}

/** Returns words of business names that `typedWord` misspells or is an inner part of, but is not a prefix of. */
export async function findSimilarWords(database: Database, typedWord: string): Promise<string[]> {
  if (typedWord.length < MIN_LENGTH_FOR_INFIX && !UNSPACED_SCRIPT.test(typedWord)) return [];

  // The order is total, so that every page of a search uses the same words.
  const candidates = await queryRows<{ word: string }>(
    database,
    `select word from search_vocabulary
     where variants @@ cast(:variantQuery as tsquery) and not starts_with(word, :typedWord)
     order by abs(length(word) - length(:typedWord)), word
     limit ${MAX_CANDIDATE_COUNT}`,
    { typedWord, variantQuery: buildVariantQuery(typedWord) },
  );
  const words = candidates.map(({ word }) => word).filter((word) => isSimilarWord(typedWord, word));
  return words.slice(0, MAX_SIMILAR_WORD_COUNT);
}
