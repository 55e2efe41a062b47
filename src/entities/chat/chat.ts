import createEmojiPattern from 'emoji-regex';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { CHAT_COLORS } from '../../shared/colors';
import { collapseWhitespace } from '../../shared/lib';
import { strings } from '../../shared/strings';

export const MAX_CHAT_NAME_LENGTH = 40;

export interface ChatFields {
  name: string;
  emoji: string;
  color: string;
}

export interface Chat extends ChatFields {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** Orders the chat while it has no notes. Comparable with a message's `sortKey`. */
  sortOrder: number;
}

export function findEmojis(text: string): string[] {
  return text.match(createEmojiPattern()) ?? [];
}

export const chatFieldsSchema = z.object({
  name: z
    .string()
    .transform((name) => collapseWhitespace(name).trim())
    .refine((name) => /[^\s\p{Cf}]/u.test(name), strings.chatEditor.nameRequired)
    .refine(
      (name) => countGraphemes(name) <= MAX_CHAT_NAME_LENGTH,
      strings.chatEditor.nameTooLong(MAX_CHAT_NAME_LENGTH),
    ),
  emoji: z
    .string()
    .trim()
    .refine(
      (emoji) => countGraphemes(emoji) === 1 && findEmojis(emoji).length > 0,
      strings.chatEditor.emojiRequired,
    ),
  color: z.enum(CHAT_COLORS),
});

export function formatChatTitle(chat: Pick<Chat, 'emoji' | 'name'>): string {
  return `${chat.emoji} ${chat.name}`;
}
