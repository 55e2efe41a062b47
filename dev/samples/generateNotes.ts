import { insertChat } from '../../src/entities/chat';
import {
  createAttachmentPath,
  getNextSortKey,
  insertAttachments,
  parseSource,
  insertMessages,
  type Attachment,
  type StoredMessage,
} from '../../src/entities/message';
import { CHAT_COLORS } from '../../src/shared/colors';
import type { Database } from '../../src/shared/db';
import { createId } from '../../src/shared/lib';
import { createNoteSource, createTextGenerator, type TextGenerator } from './randomText';

const BATCH_SIZE = 1000;
const NOTE_INTERVAL_MS = 20 * 60_000;
const CHAT_EMOJIS = ['📓', '💼', '🛒', '💡', '🏠', '📚', '🎵', '🌱'];

export interface GeneratorOptions {
  noteCount: number;
  chatCount?: number;
  pinProbability?: number;
  seed?: number;
}

interface GeneratorHooks {
  /** Writes the photo's files and resolves to the original's size. */
  writePhoto?(attachment: Attachment): Promise<number>;
  onProgress?(noteCount: number): void;
}

function createPhoto(noteIndex: number): Attachment {
  return {
    id: createId(),
    kind: 'image',
    path: createAttachmentPath('photo.jpg'),
    thumbnailPath: createAttachmentPath('photo.jpg'),
    fileName: `IMG_${noteIndex}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: 0,
    durationMs: null,
    width: 400,
    height: 300,
    waveform: null,
  };
}

/** Half of all notes go into the first chat. */
function pickChatIndex(noteIndex: number, chatCount: number, text: TextGenerator): number {
  return noteIndex % 2 === 0 || chatCount === 1 ? 0 : text.getInteger(1, chatCount - 1);
}

/**
 * Adds varied notes that end at `now`, and resolves to the chat ids. The first chat is "Journal",
 * and its oldest note, "The very first note", is its newest pin.
 */
export async function generateNotes(
  database: Database,
  now: number,
  options: GeneratorOptions,
  hooks: GeneratorHooks = {},
): Promise<string[]> {
  const { noteCount, chatCount = 12, pinProbability = 0.002, seed = 1 } = options;
  const text = createTextGenerator(seed);
  const startTime = now - noteCount * NOTE_INTERVAL_MS;
  const firstSortKey = await database.read((sql) => getNextSortKey(sql, startTime));
  const chatIds = Array.from({ length: chatCount }, () => createId());
  const colors = Object.values(CHAT_COLORS);
  const lastIdByChat = new Map<string, string>();

  await database.write(async (sql) => {
    for (const [index, id] of chatIds.entries()) {
      await insertChat(sql, {
        id,
        name: index === 0 ? 'Journal' : `Topic ${index}`,
        emoji: CHAT_EMOJIS[index % CHAT_EMOJIS.length] ?? '',
        color: colors[(index + 7) % colors.length] ?? '',
        createdAt: startTime,
        updatedAt: startTime,
        sortOrder: startTime - index - 1,
      });
    }
  });

  function createMessage(index: number): StoredMessage {
    const id = createId();
    const chatId = chatIds[pickChatIndex(index, chatCount, text)] ?? '';
    const createdAt = startTime + index * NOTE_INTERVAL_MS;
    const replyToId = text.getRandom() < 0.05 ? (lastIdByChat.get(chatId) ?? null) : null;
    const pinnedAt = text.getRandom() < pinProbability ? createdAt : null;
    lastIdByChat.set(chatId, id);
    return {
      ...parseSource(index === 0 ? 'The very first note' : createNoteSource(text)),
      id,
      chatId,
      createdAt,
      replyToId,
      sortKey: firstSortKey + index * NOTE_INTERVAL_MS,
      editedAt: null,
      pinnedAt: index === 0 ? now : pinnedAt,
      deleted: false,
      attachments: text.getRandom() < 0.03 ? [createPhoto(index)] : [],
    };
  }

  for (let offset = 0; offset < noteCount; offset += BATCH_SIZE) {
    const messages = Array.from({ length: Math.min(BATCH_SIZE, noteCount - offset) }, (_, index) =>
      createMessage(offset + index),
    );
    const photos = messages.flatMap(({ id, attachments }) =>
      attachments.map((photo) => ({ ...photo, messageId: id })),
    );
    const storedPhotos = await Promise.all(
      photos.map(async (photo) => ({
        ...photo,
        sizeBytes: (await hooks.writePhoto?.(photo)) ?? 0,
      })),
    );
    await database.write(async (sql) => {
      await insertMessages(sql, messages);
      await insertAttachments(sql, storedPhotos);
    });
    hooks.onProgress?.(offset + messages.length);
  }
  return chatIds;
}
