export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
  /** The item's line index in the note. Lines of `body` fill the other indexes. */
  position: number;
}

export interface MessageContent {
  /** The note's Markdown source without its checklist lines. */
  body: string;
  items: ChecklistItem[];
}

export type AttachmentKind = 'image' | 'video' | 'audio' | 'file';

export interface Attachment {
  id: string;
  kind: AttachmentKind;
  /** Relative to `FileSystem.dataDirectory`, like `thumbnailPath`. */
  path: string;
  thumbnailPath: string | null;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  durationMs: number | null;
  width: number | null;
  height: number | null;
  /** One digit per bar, from 0 to 9. Only a voice note has it. */
  waveform: string | null;
}

export interface StoredMessage extends MessageContent {
  id: string;
  chatId: string;
  /** Unique timeline order. Follows `createdAt`, but still increases when the clock goes back. */
  sortKey: number;
  createdAt: number;
  editedAt: number | null;
  replyToId: string | null;
  /** Null unless the message is pinned. */
  pinnedAt: number | null;
  deleted: boolean;
  attachments: Attachment[];
}

/** Stored with each message, so that a list row needs neither joins nor parsing. */
export interface MessageSummary {
  /** The start of the plain body, or of the checklist when there is no body. */
  text: string;
  itemCount: number;
  doneCount: number;
  attachments: {
    kind: AttachmentKind | 'voice' | 'mixed';
    count: number;
    firstFileName: string;
    durationMs: number | null;
  } | null;
}

export interface Message extends StoredMessage {
  /** The first http(s) link. */
  linkUrl: string | null;
  /** Null when the message is not a reply, or when its parent is deleted. */
  parentSummary: MessageSummary | null;
  reminder: { fireAt: number; state: 'scheduled' | 'fired' } | null;
}
