import { MARKER_BOUNDARY } from './delimiters';
import { parseInline, type InlineStyle } from './inline';

export interface StyledText {
  text: string;
  styles: InlineStyle[];
}

/** Outermost first: nothing is parsed inside a monospace span. */
const STYLE_ORDER: InlineStyle[] = ['strikethrough', 'bold', 'italic', 'monospace'];
const MARKERS: Record<InlineStyle, string> = {
  strikethrough: '~~',
  bold: '**',
  italic: '*',
  monospace: '`',
};

function sortStyles(styles: InlineStyle[]): InlineStyle[] {
  return STYLE_ORDER.filter((style) => styles.includes(style));
}

export function getMarkers(styles: InlineStyle[], boundary: string) {
  if (styles.length === 0) return { opening: '', closing: '' };
  const markers = [boundary, ...sortStyles(styles).map((style) => MARKERS[style])];
  return { opening: markers.join(''), closing: markers.reverse().join('') };
}

function mergeAdjacentRuns(runs: StyledText[]): StyledText[] {
  const merged: StyledText[] = [];
  for (const run of runs.filter(({ text }) => text !== '')) {
    const styles = sortStyles(run.styles);
    const previous = merged.at(-1);
    if (previous?.styles.join() === styles.join()) previous.text += run.text;
    else merged.push({ text: run.text, styles });
  }
  return merged;
}

/** A backtick inside a monospace span needs a longer, padded fence around it. */
function fenceBackticks(text: string): string {
  const extraFence = text.replace(/[^`]/g, '');
  return extraFence ? `${extraFence} ${text} ${extraFence}` : text;
}

function serializeRuns(runs: StyledText[], boundary: string): string {
  return runs
    .map(({ text, styles }) => {
      const { opening, closing } = getMarkers(styles, boundary);
      return opening + (styles.includes('monospace') ? fenceBackticks(text) : text) + closing;
    })
    .join('');
}

/** The inverse of `parseInline`. Adds boundaries only if plain markers would not parse back. */
export function serializeInline(runs: StyledText[]): string {
  const expectedRuns = mergeAdjacentRuns(runs);
  const plainSource = serializeRuns(expectedRuns, '');
  const parsedRuns = mergeAdjacentRuns(parseInline(plainSource));
  const parsesBack = JSON.stringify(parsedRuns) === JSON.stringify(expectedRuns);
  return parsesBack ? plainSource : serializeRuns(expectedRuns, MARKER_BOUNDARY);
}
