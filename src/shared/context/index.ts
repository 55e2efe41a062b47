export * from './appContext';
export * from './changes';
export * from './queryKeys';
export * from './useTimeFormat';
