export type * from './media';
export type * from './reminders';
export type * from './services';
export type * from './storage';
export * from './system';
export type * from './views';
