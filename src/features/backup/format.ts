import { z } from 'zod';
import { chatFieldsSchema } from '../../entities/chat';
import type { AppContext } from '../../shared/context';
import { createId } from '../../shared/lib';
import type { ProgressListener } from '../../shared/ports';

export const FORMAT_NAME = 'jotback-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';
export const NOTES_PER_CHUNK = 500;

const MAX_DATE_MS = 8.64e15;

const timeSchema = z.int().min(0).max(MAX_DATE_MS);
const countSchema = z.int().min(0);
/** Admits only names that the app generates, so no path can leave the archive's directory. */
const filePathSchema = z.string().regex(/^attachments\/[0-9a-f-]{36}(\.[a-z0-9]{1,10})?$/);

const attachmentSchema = z.object({
  kind: z.enum(['image', 'video', 'audio', 'file']),
  path: filePathSchema,
  thumbnailPath: filePathSchema.nullable(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: countSchema,
  durationMs: countSchema.nullable(),
  width: countSchema.nullable(),
  height: countSchema.nullable(),
  waveform: z
    .string()
    .regex(/^\d{1,256}$/)
    .nullable(),
});

const noteSchema = z.object({
  id: z.uuid(),
  chatId: z.uuid(),
  sortKey: timeSchema,
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
  replyToId: z.uuid().nullable(),
  pinnedAt: timeSchema.nullable(),
  deleted: z.boolean(),
  body: z.string(),
  items: z
    .array(z.object({ id: z.uuid(), text: z.string(), done: z.boolean(), position: countSchema }))
    .refine((items) =>
      items.every((item, index) => item.position > (items[index - 1]?.position ?? -1)),
    ),
  attachments: z.array(attachmentSchema),
  reminder: z.object({ fireAt: timeSchema, state: z.enum(['scheduled', 'fired']) }).nullable(),
});

const chatSchema = chatFieldsSchema.extend({
  id: z.uuid(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  sortOrder: timeSchema,
  draft: z.object({
    text: z.string(),
    replyToId: z.uuid().nullable(),
    attachments: z.array(attachmentSchema),
  }),
});

/** The part of the manifest that every version of the format keeps. */
export const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = headerSchema.extend({
  exportedAt: timeSchema,
  chunkCount: countSchema,
  /** Includes soft-deleted notes. */
  noteCount: countSchema,
  /** Files that were already missing from the phone at export. */
  missingPaths: z.array(filePathSchema),
  chats: z.array(chatSchema),
});

export const chunkSchema = z.array(noteSchema);

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupNote = z.infer<typeof noteSchema>;
export type BackupAttachment = z.infer<typeof attachmentSchema>;

export function getChunkName(chunkIndex: number): string {
  return `notes-${chunkIndex}.json`;
}

export function listFilePaths({ path, thumbnailPath }: BackupAttachment): string[] {
  return thumbnailPath === null ? [path] : [path, thumbnailPath];
}

/** Maps one phase's own progress onto its share of the whole. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

export async function runInTemporaryDirectory<Result>(
  { files, logError }: AppContext,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${files.cacheDirectory}/${createId()}`;
  try {
    await files.makeDirectory(directory);
    return await operation(directory);
  } finally {
    await files.remove(directory).catch(logError);
  }
}
