export interface TextRange {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextRange;
}

/** Builds a state with the caret between `before` and `after`. */
export function joinAtCaret(before: string, after: string): EditorState {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}

/** Expands a range to whole lines. */
export function getLineRange(text: string, { start, end }: TextRange): TextRange {
  const nextBreakIndex = text.indexOf('\n', end);
  return {
    start: text.slice(0, start).lastIndexOf('\n') + 1,
    end: nextBreakIndex === -1 ? text.length : nextBreakIndex,
  };
}
