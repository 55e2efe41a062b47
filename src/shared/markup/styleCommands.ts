import { MARKER_BOUNDARY } from './delimiters';
import { getLineRange, joinAtCaret, type EditorState, type TextRange } from './editorState';
import { joinSpanText, parseInline, type InlineStyle } from './inline';
import { parseListLine } from './listLine';
import { getMarkers, serializeInline, type StyledText } from './serialize';

/** One UTF-16 code unit of visible text, with its offset in the whole source. */
interface StyledUnit extends StyledText {
  offset: number;
}

interface SourceLine {
  source: string;
  prefix: string;
  units: StyledUnit[];
}

function parseSourceLines(source: string): SourceLine[] {
  let lineStart = 0;
  return source.split('\n').map((line) => {
    const { prefix, text } = parseListLine(line);
    const textStart = lineStart + prefix.length;
    lineStart += line.length + 1;
    const units = parseInline(text).flatMap((span) =>
      span.text.split('').map((unit, index) => ({
        text: unit,
        styles: span.styles,
        offset: textStart + span.sourceStart + index,
      })),
    );
    return { source: line, prefix, units };
  });
}

/** Leaves out whitespace at both ends of the line's selected part. */
function getSelectedUnits(line: SourceLine, { start, end }: TextRange): StyledUnit[] {
  const units = line.units.filter(({ offset }) => offset >= start && offset < end);
  const text = joinSpanText(units);
  return units.slice(text.length - text.trimStart().length, text.trimEnd().length);
}

function setStyle(styles: InlineStyle[], style: InlineStyle, isEnabled: boolean): InlineStyle[] {
  const otherStyles = styles.filter((other) => other !== style);
  return isEnabled ? [...otherStyles, style] : otherStyles;
}

function toggleSelectionStyle(state: EditorState, style: InlineStyle): EditorState {
  const lines = parseSourceLines(state.text);
  const selectedUnits = new Set(lines.flatMap((line) => getSelectedUnits(line, state.selection)));
  const isEnabled = [...selectedUnits].some((unit) => !unit.styles.includes(style));
  for (const unit of selectedUnits) unit.styles = setStyle(unit.styles, style, isEnabled);

  const isSelected = (unit: StyledUnit) => selectedUnits.has(unit);
  const text = lines
    .map((line) =>
      line.units.some(isSelected) ? line.prefix + serializeInline(line.units) : line.source,
    )
    .join('\n');

  const firstIndex = lines.flatMap((line) => line.units).findIndex(isSelected);
  const newUnits = parseSourceLines(text).flatMap((line) => line.units);
  const firstUnit = newUnits[firstIndex];
  const lastUnit = newUnits[firstIndex + selectedUnits.size - 1];
  if (!firstUnit || !lastUnit) return state;
  return { text, selection: { start: firstUnit.offset, end: lastUnit.offset + 1 } };
}

/** Returns the closing markers that the formatting bar left right after the caret, if any. */
export function matchClosingMarkers(textAfterCaret: string): string {
  return /^[*~`]+\u2060/.exec(textAfterCaret)?.[0] ?? '';
}

function insertMarkerPair(before: string, after: string, styles: InlineStyle[]): EditorState {
  const { opening, closing } = getMarkers(styles, MARKER_BOUNDARY);
  return joinAtCaret(before + opening, closing + after);
}

function findStyledRange(
  { text, selection }: EditorState,
  style: InlineStyle,
): TextRange | undefined {
  const line = getLineRange(text, selection);
  return parseInline(text.slice(line.start, line.end))
    .filter((span) => span.styles.includes(style))
    .map((span) => ({
      start: line.start + span.sourceStart,
      end: line.start + span.sourceStart + span.text.length,
    }))
    .find(({ start, end }) => start <= selection.start && selection.start <= end);
}

/** Changes the style of what is typed next. Inside finished styled text, removes the style. */
function toggleCaretStyle(state: EditorState, style: InlineStyle): EditorState {
  const before = state.text.slice(0, state.selection.start);
  const after = state.text.slice(state.selection.start);
  const closing = matchClosingMarkers(after);
  if (!closing) {
    const selection = findStyledRange(state, style);
    return selection
      ? toggleSelectionStyle({ ...state, selection }, style)
      : insertMarkerPair(before, after, [style]);
  }

  const opening = [...closing].reverse().join('');
  const currentStyles = parseInline(`${opening}x${closing}`)[0]?.styles ?? [];
  const isPairEmpty = before.endsWith(opening);
  return insertMarkerPair(
    isPairEmpty ? before.slice(0, -opening.length) : before + closing,
    after.slice(closing.length),
    setStyle(currentStyles, style, !currentStyles.includes(style)),
  );
}

export function toggleStyle(state: EditorState, style: InlineStyle): EditorState {
  const isCaret = state.selection.start === state.selection.end;
  return isCaret ? toggleCaretStyle(state, style) : toggleSelectionStyle(state, style);
}

/** Removes marker pairs that the formatting bar inserted and the owner typed no text into. */
export function removeEmptyMarkerPairs(source: string): string {
  return source.replace(
    /\u2060(~~|)(\*{0,3})(`?)( *)\3\2\1\u2060/g,
    (pair, strike, stars, backtick, spaces: string) =>
      strike || stars || backtick ? spaces : pair,
  );
}
