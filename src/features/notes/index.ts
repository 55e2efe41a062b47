export { removeTickedItems, setItemDone, untickAllItems } from './checklists';
export { deleteNote, deleteNoteAttachment, moveNote, setNotePinned } from './organizeNotes';
export { createDraftSaver } from './draftSaver';
export { editNote, sendNote } from './writeNotes';
