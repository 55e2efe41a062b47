import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { createId, splitLines, UserFacingError } from '../../shared/lib';
import {
  formatChecklistPrefix,
  joinSpanText,
  parseInline,
  parseListLine,
  removeEmptyMarkerPairs,
  type Span,
} from '../../shared/markup';
import { strings } from '../../shared/strings';
import type { ChecklistItem, MessageContent } from './types';

export const MAX_NOTE_LENGTH = 10_000;

export interface ContentLine {
  /** Inline Markdown, without any list marker. */
  text: string;
  /** The bullet as typed, or an empty string. */
  bulletPrefix: string;
  item: ChecklistItem | null;
}

/** Trims the source, drops empty list items and spells every checkbox the same way. */
export function normalizeSource(source: string): string {
  const lines = splitLines(removeEmptyMarkerPairs(source)).flatMap((line) => {
    const { kind, text, done } = parseListLine(line);
    if (kind !== null && !text.trim()) return [];
    return [kind === 'checklist' ? formatChecklistPrefix(done) + text.trim() : line];
  });
  const normalized = lines
    .join('\n')
    .trimEnd()
    .replace(/^\s*\n/, '');
  // The first of several lines keeps its indentation, so pasted code stays aligned.
  return normalized.includes('\n') ? normalized : normalized.trimStart();
}

/** Counts characters as people see them. */
export function measureSourceLength(source: string): number {
  return countGraphemes(normalizeSource(source));
}

const normalizedSourceSchema = z
  .string()
  .refine((source) => countGraphemes(source) <= MAX_NOTE_LENGTH);

/** Splits what the owner typed into body and checklist. Throws when it exceeds the limit. */
export function parseSource(source: string): MessageContent {
  const normalizedSource = normalizeSource(source);
  if (!normalizedSourceSchema.safeParse(normalizedSource).success) {
    throw new UserFacingError(strings.composer.tooLong(MAX_NOTE_LENGTH));
  }
  const bodyLines: string[] = [];
  const items: ChecklistItem[] = [];
  for (const [position, line] of normalizedSource.split('\n').entries()) {
    const { kind, text, done } = parseListLine(line);
    if (kind === 'checklist') items.push({ id: createId(), text, done, position });
    else bodyLines.push(line);
  }
  return { body: bodyLines.join('\n'), items };
}

export function listContentLines({ body, items }: MessageContent): ContentLine[] {
  // An empty body is one blank line only when the items leave a gap for it.
  const hasBodyLines = body !== '' || items.some((item, index) => item.position !== index);
  const lines = (hasBodyLines ? body.split('\n') : []).map((line): ContentLine => {
    const { prefix, text } = parseListLine(line);
    return { text, bulletPrefix: prefix, item: null };
  });
  for (const item of items) {
    lines.splice(item.position, 0, { text: item.text, bulletPrefix: '', item });
  }
  return lines;
}

function formatLines(content: MessageContent, formatText: (text: string) => string): string {
  return listContentLines(content)
    .map(
      ({ text, bulletPrefix, item }) =>
        (item ? formatChecklistPrefix(item.done) : bulletPrefix) + formatText(text),
    )
    .join('\n');
}

/** The inverse of `parseSource`. */
export function formatSource(content: MessageContent): string {
  return formatLines(content, (text) => text);
}

/** For Copy and Share: no inline markers, and checklists as "[ ] item" and "[x] item". */
export function formatPlainText(content: MessageContent): string {
  return formatLines(content, (text) => joinSpanText(parseInline(text)));
}

export interface ParsedLine extends ContentLine {
  spans: Span[];
}

export function parseContentLines(content: MessageContent): ParsedLine[] {
  return listContentLines(content).map((line) => ({ ...line, spans: parseInline(line.text) }));
}

/** The words in a bubble: no inline markers and no checkboxes. */
export function formatShownText(lines: ParsedLine[], separator = '\n'): string {
  return lines.map((line) => line.bulletPrefix + joinSpanText(line.spans)).join(separator);
}

export function hasText({ body, items }: MessageContent): boolean {
  return body !== '' || items.length > 0;
}
