export * from './appendMessage';
export * from './attachmentFiles';
export * from './attachmentRows';
export * from './content';
export * from './drafts';
export * from './reads';
export {
  findSearchHits,
  isSearchableQuery,
  MAX_SEARCH_RESULTS,
  type SearchHit,
} from './searchIndex';
export * from './summary';
export type * from './types';
export * from './useMessage';
export * from './writes';
