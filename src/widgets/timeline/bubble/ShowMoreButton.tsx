import { StyleSheet } from 'react-native';
import { strings } from '../../../shared/strings';
import { Icon, Text, Touchable } from '../../../shared/ui';

const STEP_COUNT = 100;

interface ShowMoreButtonProps {
  shownCount: number;
  totalCount: number;
  onChange(shownCount: number): void;
}

export function ShowMoreButton({ shownCount, totalCount, onChange }: ShowMoreButtonProps) {
  const addedCount = Math.min(totalCount - shownCount, STEP_COUNT);
  if (addedCount <= 0) return null;
  return (
    <Touchable
      feedback="fade"
      onPress={() => onChange(shownCount + addedCount)}
      style={styles.button}
    >
      <Icon name="down" />
      <Text variant="strong" style={styles.label}>
        {strings.attachments.showMore(addedCount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flexShrink: 1 },
});
