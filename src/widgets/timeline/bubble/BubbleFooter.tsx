import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../entities/message';
import { useTimeFormat } from '../../../shared/context';
import { formatClockTime, formatReminderTime } from '../../../shared/lib';
import { strings } from '../../../shared/strings';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { useNoteHandlers } from '../noteHandlers';

const ACCESSIBILITY_ACTIONS = [{ name: 'reply', label: strings.notes.reply }];

/** Also a button that opens the note's menu, for those who cannot press and hold. */
export function BubbleFooter({ message }: { message: Message }) {
  const { today, uses24Hours } = useTimeFormat();
  const handlers = useNoteHandlers();
  const { items, reminder, pinnedAt, editedAt } = message;

  const progress =
    items.length > 0 && `${items.filter((item) => item.done).length}/${items.length}`;
  const time = formatClockTime(message.createdAt, uses24Hours);
  const reminderTime = reminder ? formatReminderTime(reminder.fireAt, today, uses24Hours) : '';
  const reminderTone = reminder?.state === 'fired' ? 'muted' : 'normal';
  const labelParts = [
    strings.notes.actions,
    pinnedAt !== null && strings.notes.pinned,
    reminder && strings.reminders.stateLabels[reminder.state],
    progress,
    reminderTime,
    editedAt !== null && strings.notes.edited,
    time,
  ];
  const showActions = () => handlers.showActions(message.id);

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      feedback="fade"
      hitSlop={8}
      onPress={showActions}
      onLongPress={showActions}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => handlers.startReply(message.id)}
      style={styles.footer}
    >
      {progress && (
        <Text variant="caption" tone="muted" style={styles.progress}>
          {progress}
        </Text>
      )}
      {pinnedAt !== null && <Icon name="pin" size={16} tone="muted" />}
      {reminder && (
        <View testID="reminder" style={styles.reminder}>
          <Icon name="bell" size={16} tone={reminderTone} />
          <Text
            variant="caption"
            tone={reminderTone}
            style={[styles.reminderTime, reminder.state === 'scheduled' && styles.upcoming]}
          >
            {reminderTime} ·
          </Text>
        </View>
      )}
      {editedAt !== null && (
        <Text variant="caption" tone="muted">
          {strings.notes.edited} ·
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {time}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  progress: { marginEnd: 'auto' },
  reminder: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  reminderTime: { flexShrink: 1 },
  upcoming: { fontWeight: '600' },
});
