import { toAsciiDigits } from './digits.ts';

/** Letters that Unicode decomposition leaves unchanged, with the letter that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ə: 'e',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'gu');
const APOSTROPHES_AND_TATWEEL = /['’‘`´ʼʻʿʾ\u0640]/gu;

/**
 * Returns the form in which names are compared: lowercase words separated by single spaces, without
 * diacritics or punctuation. The result does not depend on the locale.
 */
export function normalizeName(name: string): string {
  return toAsciiDigits(name)
    .replace(APOSTROPHES_AND_TATWEEL, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
