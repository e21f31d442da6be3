import { isWithinEdits } from './edit-distance.ts';
import { normalizeName } from './names.ts';

/** Businesses with similar names within this distance are taken to be the same. */
export const DUPLICATE_RADIUS_METERS = 100;

/** Shorter words differ by one letter too often: Ali and Adi, Noor and Door. */
const MIN_MISSPELLED_WORD_LENGTH = 5;

/** Generic words that name a trade. Istanbul Grill and Istanbul Market next door are two businesses. */
const WORDS_BY_TRADE = {
  eatery: `restaurant restaurante ristorante restoran resto restoranti lokanta lokantasi imbiss kitchen grill grills
    cafe coffee bistro diner canteen takeaway snack kebab kebap kabab doner shawarma pizza pizzeria burger burgers
    chicken fried tacos curry biryani tandoori bbq steakhouse warung nasi kandar مطعم مطاعم مقهي كافيه مشويات شاورما`,
  grocery: 'market markt marche supermarket supermarkt supermarche grocery grocers mart سوبرماركت بقاله',
  butcher: 'butcher butchers butchery meat meats boucherie metzgerei slagerij carniceria macelleria kasap ملحمه',
  bakery: 'bakery bakers boulangerie patisserie backerei bakkerij firin sweets desserts مخبز حلويات',
  salon: 'barber barbers salon coiffure',
  clothing: 'fashion boutique clothing',
};
const OTHER_GENERIC_WORDS = 'house haus shop store food foods fast express corner center centre kedai';
/** Words that people add or omit freely. */
const FILLER_WORDS = 'halal hallal helal حلال the and of al el le la les de des du der die das chez ltd limited co';

const splitWords = (text: string): string[] => text.split(/\s+/).filter(Boolean);

const TRADES_BY_WORD = new Map(
  Object.entries(WORDS_BY_TRADE).flatMap(([trade, words]) => splitWords(words).map((word) => [word, trade] as const)),
);
const GENERIC_WORDS = new Set([...TRADES_BY_WORD.keys(), ...splitWords(OTHER_GENERIC_WORDS)]);
const IGNORED_WORDS = new Set(splitWords(FILLER_WORDS));

function areWordsSimilar(first: string, second: string): boolean {
  if (first === second) return true;
  return Math.max(first.length, second.length) >= MIN_MISSPELLED_WORD_LENGTH && isWithinEdits(first, second, 1);
}

/** A name prepared for many comparisons. */
export interface ParsedName {
  compactName: string;
  /** Without filler words. */
  words: string[];
  /** Without generic words either. */
  distinctiveWords: string[];
  trades: string[];
  digits: string;
}

export function parseName(name: string): ParsedName {
  const allWords = splitWords(normalizeName(name));
  const words = allWords.filter((word) => !IGNORED_WORDS.has(word));
  return {
    // A name of symbols alone normalizes to nothing.
    compactName: allWords.join('') || name,
    words,
    distinctiveWords: words.filter((word) => !GENERIC_WORDS.has(word)),
    trades: words.flatMap((word) => TRADES_BY_WORD.get(word) ?? []),
    digits: words.join('').replace(/\D/g, ''),
  };
}

function containsWord(words: string[], expectedWord: string): boolean {
  return words.some((word) => areWordsSimilar(word, expectedWord));
}

/** Olive Grill Whitechapel extends Olive Grill. Sushi King does not extend Burger King. */
function isExtensionOf(longName: ParsedName, shortName: ParsedName): boolean {
  const isMainPart = shortName.distinctiveWords.length * 2 >= longName.distinctiveWords.length;
  // O'Tacos is one edit from the generic word of Enjoy Tacos, which is not a shared name.
  const sharesDistinctiveWord = shortName.distinctiveWords.some((word) =>
    containsWord(longName.distinctiveWords, word),
  );
  return isMainPart && sharesDistinctiveWord && shortName.words.every((word) => containsWord(longName.words, word));
}

export function areParsedNamesSimilar(first: ParsedName, second: ParsedName): boolean {
  if (first.compactName === second.compactName) return true;
  // Stall 12 is not a misspelling of Stall 13.
  if (first.digits !== second.digits) return false;

  const areTradesKnown = first.trades.length > 0 && second.trades.length > 0;
  if (areTradesKnown && !first.trades.some((trade) => second.trades.includes(trade))) return false;
  if (first.distinctiveWords.length === 0 || second.distinctiveWords.length === 0) return false;

  return (
    areWordsSimilar(first.distinctiveWords.join(''), second.distinctiveWords.join('')) ||
    isExtensionOf(first, second) ||
    isExtensionOf(second, first)
  );
}

/** Whether two names probably denote one business. A shared generic word, such as "halal" or "grill", is not enough. */
export function areNamesSimilar(firstName: string, secondName: string): boolean {
  return areParsedNamesSimilar(parseName(firstName), parseName(secondName));
}
