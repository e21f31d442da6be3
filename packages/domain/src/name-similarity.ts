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
const FILLER_WORDS = `halal helal حلال the and of al el le la les de du der die das chez house shop store food foods
  fast express corner ltd limited co kedai`;

const splitWords = (text: string): string[] => text.split(/\s+/).filter(Boolean);

const TRADES_BY_WORD = new Map(
  Object.entries(WORDS_BY_TRADE).flatMap(([trade, words]) => splitWords(words).map((word) => [word, trade] as const)),
);
const GENERIC_WORDS = new Set([...TRADES_BY_WORD.keys(), ...splitWords(FILLER_WORDS)]);

/** Whether one insertion, deletion, substitution or transposition turns `first` into `second`. */
function differsByOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const isTransposition =
    first[index] === second[index + 1] &&
    first[index + 1] === second[index] &&
    first.slice(index + 2) === second.slice(index + 2);
  return (
    isTransposition ||
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1)
  );
}

function areWordsSimilar(first: string, second: string): boolean {
  if (first === second) return true;
  // Stall 12 is not a misspelling of Stall 13.
  if (/\d/.test(first + second)) return false;
  return Math.max(first.length, second.length) >= MIN_MISSPELLED_WORD_LENGTH && differsByOneEdit(first, second);
}

/** Whether all of `words` occur in `otherWords`, and make up at least half of them. */
function isMainPartOf(words: string[], otherWords: string[]): boolean {
  return (
    words.length * 2 >= otherWords.length &&
    words.every((word) => otherWords.some((otherWord) => areWordsSimilar(word, otherWord)))
  );
}

/** A name prepared for many comparisons. */
export interface ParsedName {
  compactName: string;
  distinctiveWords: string[];
  trades: string[];
}

export function parseName(name: string): ParsedName {
  const words = splitWords(normalizeName(name));
  return {
    // A name of symbols alone normalizes to nothing.
    compactName: words.join('') || name,
    distinctiveWords: words.filter((word) => !GENERIC_WORDS.has(word)),
    trades: words.flatMap((word) => TRADES_BY_WORD.get(word) ?? []),
  };
}

export function areParsedNamesSimilar(first: ParsedName, second: ParsedName): boolean {
  if (first.compactName === second.compactName) return true;

  const areTradesKnown = first.trades.length > 0 && second.trades.length > 0;
  if (areTradesKnown && !first.trades.some((trade) => second.trades.includes(trade))) return false;

  const firstWords = first.distinctiveWords;
  const secondWords = second.distinctiveWords;
  if (firstWords.length === 0 || secondWords.length === 0) return false;
  return (
    areWordsSimilar(firstWords.join(''), secondWords.join('')) ||
    isMainPartOf(firstWords, secondWords) ||
    isMainPartOf(secondWords, firstWords)
  );
}

/** Whether two names probably denote one business. A shared generic word, such as "halal" or "grill", is not enough. */
export function areNamesSimilar(firstName: string, secondName: string): boolean {
  return areParsedNamesSimilar(parseName(firstName), parseName(secondName));
}
