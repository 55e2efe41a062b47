import { StyleSheet } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../entities/message';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import { Text } from '../../shared/ui';

const VISIBLE_FROM_LENGTH = 0.9 * MAX_NOTE_LENGTH;

export function LengthCounter({ length }: { length: number }) {
  if (length < VISIBLE_FROM_LENGTH) return null;
  const isTooLong = length > MAX_NOTE_LENGTH;
  return (
    <Text
      role={isTooLong ? 'alert' : undefined}
      variant="caption"
      tone={isTooLong ? 'danger' : 'muted'}
      style={styles.counter}
    >
      {isTooLong && `${strings.composer.tooLong(MAX_NOTE_LENGTH)} `}
      {strings.composer.length(length, MAX_NOTE_LENGTH)}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right', paddingHorizontal: sizes.gutter, paddingBottom: 4 },
});
