/** The rules for notes, written over a plain array that is in the order of sending. */
export function createNoteModel() {
  let notes = [];
  let sequence = 0;

  function removeUnreferencedTombstones() {
    notes = notes.filter(
      (note) => !note.deleted || notes.some((other) => other.replyToId === note.id),
    );
  }

  return {
    listAll: () => notes,
    listLive: (chatId) =>
      notes.filter((note) => !note.deleted && (!chatId || note.chatId === chatId)),
    sendNote: (note) =>
      notes.push({ ...note, order: ++sequence, pinOrder: null, isEdited: false, deleted: false }),
    editNote(note, lines) {
      const stripTicks = (source) => source.join('\n').replaceAll('[x]', '[ ]');
      Object.assign(note, {
        lines,
        isEdited: note.isEdited || stripTicks(lines) !== stripTicks(note.lines),
      });
    },
    togglePin: (note) => Object.assign(note, { pinOrder: note.pinOrder ? null : ++sequence }),
    moveNote(note, chatId) {
      Object.assign(note, { chatId, replyToId: null });
      notes
        .filter((other) => other.replyToId === note.id)
        .forEach((reply) => (reply.replyToId = null));
      removeUnreferencedTombstones();
    },
    deleteNote(note) {
      Object.assign(note, { deleted: true, replyToId: null });
      removeUnreferencedTombstones();
    },
    restoreNotes(savedNotes) {
      for (const saved of savedNotes) {
        const existing = notes.find(({ id }) => id === saved.id);
        if (existing && (!existing.deleted || saved.deleted)) continue;
        const { chatId } = existing ?? saved;
        const parent = notes.find((note) => note.id === saved.replyToId && note.chatId === chatId);
        notes = [
          ...notes.filter((note) => note !== existing),
          { ...saved, chatId, replyToId: parent?.id ?? null },
        ];
      }
      notes.sort((first, second) => first.order - second.order);
      removeUnreferencedTombstones();
    },
  };
}
