export type { NoteHandlers } from './noteHandlers';
export { Timeline } from './Timeline';
