export { foldQuery, foldText } from './fold';
export { createSnippet } from './snippet';
