export * from './chat';
export * from './repository';
