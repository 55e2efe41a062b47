export { joinAtCaret, type EditorState, type TextRange } from './editorState';
export { joinSpanText, parseInline, type Span } from './inline';
export { adjustLineBreak, toggleList } from './listCommands';
export { formatChecklistPrefix, parseListLine } from './listLine';
export { removeEmptyMarkerPairs, toggleStyle } from './styleCommands';
