import SystemDateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { useAppTheme } from '../../shared/theme';
import { Button } from '../../shared/ui';

/** iOS's picker reports every change and has no confirm button of its own. */
export function InlineDateTimePicker({ initialTime, minimumTime, onConfirm }: DateTimePickerProps) {
  const theme = useAppTheme();
  const [value, setValue] = useState(new Date(initialTime));

  return (
    <View style={styles.container}>
      <SystemDateTimePicker
        mode="datetime"
        display="inline"
        value={value}
        minimumDate={new Date(minimumTime)}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(date)}
      />
      <Button
        label={strings.reminders.confirmTime}
        onPress={() => onConfirm(dayjs(value).startOf('minute').valueOf())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  picker: { alignSelf: 'center' },
});
