/**
 * Matches NUL and unpaired surrogates, which PostgreSQL cannot store, and captures a surrogate pair
 * in order to keep it. Babel's translation of the `u` flag would miss unpaired ones.
 */
// eslint-disable-next-line no-control-regex -- NUL is one of the characters to match.
const UNSTORABLE_CHARACTERS = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\u0000\uD800-\uDFFF]/g;
/** Soft hyphens, zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const APOSTROPHES = /['‘’`´]/g;
const NAME_SEPARATORS = /[-\u2010-\u2015.,]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const NEITHER_LETTER_NOR_DIGIT = /[^\p{L}\p{N}]/gu;

/** Letters whose accent is not a combining mark, and what people type in their place. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Returns typed or pasted `text` in the form that is stored. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '$1').normalize('NFC').trim();
}

/** Returns `text` on one line, with single spaces and without invisible characters. */
export function collapseSpaces(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').normalize('NFC').trim();
}

/** Counts as the server does: an emoji outside the basic plane is one character, not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns a plate in the form that is stored: upper case, of normal width, without spaces. */
export function normalizePlate(plate: string): string {
  return collapseSpaces(cleanText(plate))
    .normalize('NFKC')
    .replace(/\s/g, '')
    .toUpperCase()
    .normalize('NFC');
}

function foldLetters(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Returns `text` for comparison only: without case, accents, invisible characters and extra spaces. */
export function foldText(text: string): string {
  // Thousands of fields are folded after start-up, and most have no accent to remove.
  const folded = PRINTABLE_ASCII.test(text) ? text.toLowerCase() : foldLetters(text);
  return folded.replace(/\s+/g, ' ').trim();
}

/** Returns a name for comparison only: "Jean-Pierre O'Neill" becomes "jean pierre oneill". */
export function foldName(name: string): string {
  // A name of only punctuation would fold to nothing.
  return foldText(name.replace(APOSTROPHES, '').replace(NAME_SEPARATORS, ' ')) || name.trim();
}

/** Returns a plate or document id for comparison only: folded, and without separators. */
export function foldIdentifier(identifier: string): string {
  return foldText(identifier).replace(NEITHER_LETTER_NOR_DIGIT, '');
}

/** Returns a copy of `items` in the order of their names, with "Gate 2" before "Gate 10". */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...items].sort((first, second) => collator.compare(getName(first), getName(second)));
}
