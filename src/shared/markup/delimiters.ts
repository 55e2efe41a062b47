/**
 * U+2060 WORD JOINER, which is invisible. The formatting bar writes it outside a marker that the
 * rules below would otherwise leave as text, such as italics on half a word.
 */
export const MARKER_BOUNDARY = '\u2060';

interface DelimiterRun {
  marker: string;
  length: number;
  /** A space at the start of the line. */
  previous: string;
  /** A space at the end of the line. */
  next: string;
}

/** A boundary outside a strikethrough marker also applies to the asterisks inside it. */
export function readDelimiterRun(source: string, start: number, length: number): DelimiterRun {
  const end = start + length;
  const followsBoundary = source.endsWith(`${MARKER_BOUNDARY}~~`, start);
  const precedesBoundary = source.startsWith(`~~${MARKER_BOUNDARY}`, end);
  return {
    marker: source.charAt(start),
    length,
    previous: followsBoundary ? MARKER_BOUNDARY : (source[start - 1] ?? ' '),
    next: precedesBoundary ? MARKER_BOUNDARY : (source[end] ?? ' '),
  };
}

// Uncased letters are excluded: Chinese and Japanese have no spaces to put markers beside.
const WORD_CHARACTER = /[\p{Ll}\p{Lu}\p{N}]/u;

// The rules are stricter than CommonMark, so arithmetic, globs and identifiers stay as typed.

export function canOpenSpan({ marker, length, previous, next }: DelimiterRun): boolean {
  if (marker === '_') {
    return length === 1 && /[\s("*~]/.test(previous) && /[\p{L}\p{N}]/u.test(next);
  }
  if (previous === MARKER_BOUNDARY) return true;
  if (length > 3 || /[\s.,;_/\\)\]\u2060]/.test(next) || /[/\\)\]]/.test(previous)) return false;
  if (previous === next && /['"]/.test(next)) return false;
  if (length === 1) return !WORD_CHARACTER.test(previous) && previous !== '.';
  const isExponent = WORD_CHARACTER.test(previous) && /[\d(]/.test(previous + next);
  return !isExponent;
}

export function canCloseSpan({ marker, length, previous, next }: DelimiterRun): boolean {
  if (marker === '_') return length === 1 && /\S/.test(previous) && !/[\p{L}\p{N}]/u.test(next);
  if (next === MARKER_BOUNDARY) return true;
  if (length > 3 || /[\s(\\\u2060]/.test(previous)) return false;
  return length > 1 || (!WORD_CHARACTER.test(next) && previous !== '/');
}
