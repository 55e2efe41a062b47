import { StyleSheet, View } from 'react-native';
import { describeSummary } from '../../entities/message';
import { showReminderPicker, type ReminderOverview } from '../../features/reminders';
import { useTimeFormat } from '../../shared/context';
import { formatReminderTime } from '../../shared/lib';
import { strings } from '../../shared/strings';
import { IconButton, NoteResultRow } from '../../shared/ui';

export function ReminderRow({ reminder, onOpen }: { reminder: ReminderOverview; onOpen(): void }) {
  const { today, uses24Hours } = useTimeFormat();
  const changeReminder = () => showReminderPicker(reminder.messageId, reminder);
  return (
    <View testID="reminder-row" style={styles.row}>
      <NoteResultRow
        chat={reminder}
        time={formatReminderTime(reminder.fireAt, today, uses24Hours)}
        isMuted={reminder.state === 'fired'}
        onPress={onOpen}
        onLongPress={changeReminder}
        style={styles.note}
      >
        {describeSummary(reminder.summary)}
      </NoteResultRow>
      <IconButton icon="clock" label={strings.reminders.change} onPress={changeReminder} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 8 },
  note: { flex: 1, paddingEnd: 4 },
});
