import {
  describeSummary,
  formatShownText,
  parseContentLines,
  summarizeMessage,
  type StoredMessage,
} from '../../entities/message';
import { truncateGraphemes } from '../../shared/lib';
import { strings } from '../../shared/strings';

const MAX_BODY_LENGTH = 100;

function describeNote(message: StoredMessage): string {
  const lines = parseContentLines(message);
  if (message.body.trim()) return formatShownText(lines);
  const description = describeSummary(summarizeMessage(lines, message.attachments));
  return message.items.length > 0 ? strings.reminders.checklist(description) : description;
}

export function formatNotificationBody(message: StoredMessage): string {
  return truncateGraphemes(describeNote(message), MAX_BODY_LENGTH);
}
