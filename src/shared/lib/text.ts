import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function truncateGraphemes(text: string, maxCount: number): string {
  if (text.length <= maxCount) return text;
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxCount) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

/** Follows the Unicode rule that the first letter sets a paragraph's direction. */
export function isRightToLeft(text: string): boolean {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/.test(firstLetter);
}
