import { splitLines } from '../lib';
import { getLineRange, joinAtCaret, type EditorState } from './editorState';
import { formatChecklistPrefix, parseListLine, type ListKind } from './listLine';
import { matchClosingMarkers } from './styleCommands';

const NEW_ITEM_PREFIXES: Record<ListKind, string> = {
  bullet: '- ',
  checklist: formatChecklistPrefix(false),
};

/** Makes the selected lines items of `kind`, or plain lines if they all are already. */
export function toggleList({ text, selection }: EditorState, kind: ListKind): EditorState {
  const isCaret = selection.start === selection.end;
  // A selection that ends just after a line break does not include the next line.
  const range = getLineRange(text, {
    ...selection,
    end: isCaret ? selection.end : selection.end - 1,
  });
  const nonBlankLines = splitLines(text.slice(range.start, range.end)).filter((line) =>
    line.trim(),
  );
  const lines = (nonBlankLines.length > 0 ? nonBlankLines : ['']).map(parseListLine);

  const isRemoving = lines.every((line) => line.kind === kind);
  const replacement = lines
    .map((line) => {
      if (isRemoving) return line.text;
      return (line.kind === kind ? line.prefix : NEW_ITEM_PREFIXES[kind]) + line.text;
    })
    .join('\n');

  const end = range.start + replacement.length;
  const caret = Math.max(range.start, end - (range.end - selection.end));
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: isCaret ? { start: caret, end: caret } : { start: range.start, end },
  };
}

/** Returns the index at which `newText` has one added line break, or -1 for any other change. */
function findInsertedLineBreak({ text, selection }: EditorState, newText: string): number {
  if (newText.length !== text.length + 1) return -1;
  const isInsertedAt = (index: number) =>
    newText === `${text.slice(0, index)}\n${text.slice(index)}`;
  if (selection.start <= text.length && isInsertedAt(selection.start)) return selection.start;
  // The selection event can lag behind fast typing, which mostly happens at the end.
  return isInsertedAt(text.length) ? text.length : -1;
}

/**
 * Handles Enter: continues a list, ends it on an empty item, and keeps closing markers on their
 * line. Returns null when the change from `state` to `newText` needs no adjustment.
 */
export function adjustLineBreak(state: EditorState, newText: string): EditorState | null {
  const breakIndex = findInsertedLineBreak(state, newText);
  if (breakIndex === -1) return null;

  const { text } = state;
  const splitIndex = breakIndex + matchClosingMarkers(text.slice(breakIndex)).length;
  const range = getLineRange(text, { start: breakIndex, end: breakIndex });
  const line = parseListLine(text.slice(range.start, range.end));
  const splitLine = (prefix: string) =>
    joinAtCaret(`${text.slice(0, splitIndex)}\n${prefix}`, text.slice(splitIndex));

  const isInsideItem = line.kind !== null && breakIndex >= range.start + line.prefix.length;
  if (!isInsideItem) return splitIndex === breakIndex ? null : splitLine('');
  if (!line.text.trim()) return joinAtCaret(text.slice(0, range.start), text.slice(range.end));
  return splitLine(line.kind === 'bullet' ? line.prefix : NEW_ITEM_PREFIXES.checklist);
}
