import { collapseWhitespace, formatDuration, truncateGraphemes } from '../../shared/lib';
import { strings } from '../../shared/strings';
import { formatShownText, parseContentLines, type ParsedLine } from './content';
import type { Attachment, MessageSummary, StoredMessage } from './types';

const SUMMARY_TEXT_LENGTH = 100;

function summarizeAttachments(attachments: Attachment[]): MessageSummary['attachments'] {
  const [first] = attachments;
  if (!first) return null;
  const sharedKind = attachments.every(({ kind }) => kind === first.kind) ? first.kind : 'mixed';
  return {
    kind: first.waveform === null ? sharedKind : 'voice',
    count: attachments.length,
    firstFileName: first.fileName,
    durationMs: first.durationMs,
  };
}

export function summarizeMessage(lines: ParsedLine[], attachments: Attachment[]): MessageSummary {
  const itemLines = lines.filter((line) => line.item);
  const bodyText = collapseWhitespace(formatShownText(lines.filter((line) => !line.item))).trim();
  return {
    text: truncateGraphemes(bodyText || formatShownText(itemLines, ', '), SUMMARY_TEXT_LENGTH),
    itemCount: itemLines.length,
    doneCount: itemLines.filter((line) => line.item?.done).length,
    attachments: summarizeAttachments(attachments),
  };
}

/** One line: the note's text or, when it has none, what it holds. */
export function describeSummary({ text, attachments }: MessageSummary): string {
  if (text || !attachments) return text;
  const { kind, count, firstFileName, durationMs } = attachments;
  if (kind === 'voice') return `${strings.voice.title} ${formatDuration(durationMs ?? 0)}`;
  if (count > 1) return strings.attachments.counts[kind](count);
  return kind === 'image' || kind === 'video' ? strings.attachments.kinds[kind] : firstFileName;
}

export function describeMessage(message: StoredMessage): string {
  return describeSummary(summarizeMessage(parseContentLines(message), message.attachments));
}

export function isVisualMedia({ kind }: Pick<Attachment, 'kind'>): boolean {
  return kind === 'image' || kind === 'video';
}
