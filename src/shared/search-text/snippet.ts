import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { collapseWhitespace, truncateGraphemes } from '../lib';
import { foldQuery, foldText } from './fold';

const LEADING_GRAPHEME_COUNT = 24;
const TRAILING_GRAPHEME_COUNT = 120;

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Binary search for the longest prefix of `text` that folds to at most `foldedLength` units. */
function findSourceOffset(text: string, foldedLength: number): number {
  const codePoints = [...text];
  const getPrefix = (count: number) => codePoints.slice(0, count).join('');
  let low = 0;
  let high = codePoints.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(getPrefix(middle)).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return getPrefix(low).length;
}

/** Includes all of a character that the match ends inside, as "stras" does in "straße". */
function findMatchEnd(text: string, foldedEnd: number): number {
  const offset = findSourceOffset(text, foldedEnd);
  if (foldText(text.slice(0, offset)).length === foldedEnd) return offset;
  const [splitCharacter = ''] = text.slice(offset, offset + 2);
  return offset + splitCharacter.length;
}

function shortenLeadingText(text: string): string {
  const graphemes = collectGraphemes(collapseWhitespace(text));
  if (graphemes.length <= LEADING_GRAPHEME_COUNT) return graphemes.join('');
  const tail = graphemes.slice(-LEADING_GRAPHEME_COUNT).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/** Cuts out the part of `text` around its first match. `text` must match `query`. */
export function createSnippet(text: string, query: string): Snippet {
  const foldedQuery = foldQuery(query);
  const foldedStart = foldText(text).indexOf(foldedQuery);
  const start = findSourceOffset(text, foldedStart);
  const end = findMatchEnd(text, foldedStart + foldedQuery.length);
  return {
    before: shortenLeadingText(text.slice(0, start)),
    match: collapseWhitespace(text.slice(start, end)),
    after: truncateGraphemes(collapseWhitespace(text.slice(end)), TRAILING_GRAPHEME_COUNT),
  };
}
