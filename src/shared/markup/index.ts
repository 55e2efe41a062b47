export { joinAtCaret, type EditorState, type TextRange } from './editorState';
export { joinSpanText, parseInline, type InlineStyle, type Span } from './inline';
export { adjustLineBreak, toggleList } from './listCommands';
export { formatChecklistPrefix, parseListLine, type ListKind } from './listLine';
export { removeEmptyMarkerPairs, toggleStyle } from './styleCommands';
