export { v4 as createId } from 'uuid';
export * from './errors';
export * from './format';
export * from './paths';
export * from './taskQueue';
export * from './text';
export * from './urls';
