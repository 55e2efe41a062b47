import { collapseWhitespace } from '../lib';

// Listed by block, because Indic vowel signs and Japanese voicing marks are letters, not accents.
const IGNORED_RANGES = [
  '\\u0300-\\u036F\\u1AB0-\\u1AFF\\u1DC0-\\u1DFF\\u0483-\\u0489', // Latin, Greek, Cyrillic
  '\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7', // Hebrew points
  '\\u0610-\\u061A\\u0640\\u064B-\\u065F\\u0670\\u06D6-\\u06ED\\u0730-\\u074A', // Arabic, Syriac
  '\\u00AD\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFE00-\\uFE0F\\uFEFF', // invisible
  '\\u0000-\\u0008\\u000E-\\u001F\\uFFFD', // control codes, and what the parser turns NUL into
];
// eslint-disable-next-line no-misleading-character-class -- matches combining marks on purpose
const IGNORED_CHARACTERS = new RegExp(`[${IGNORED_RANGES.join('')}]`, 'g');

/** Characters with no Unicode decomposition, and the quotes that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  ŧ: 't',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents. The result is stored, so a change here needs a migration. */
export function foldText(text: string): string {
  const unaccented = text.normalize('NFKD').replace(IGNORED_CHARACTERS, '');
  // The round trip through upper case maps ß to ss and ı to i.
  const uncased = unaccented.toLowerCase().toUpperCase().toLowerCase();
  const replaced = uncased.replace(REPLACED_CHARACTERS, (match) => REPLACEMENTS[match] ?? match);
  return collapseWhitespace(replaced).normalize('NFC');
}

export function foldQuery(query: string): string {
  return foldText(query).trim();
}
