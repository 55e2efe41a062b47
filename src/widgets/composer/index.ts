export { Composer } from './Composer';
export { createComposerModel, type ComposerModel } from './composerModel';
export { leaveEdit } from './leaveEdit';
