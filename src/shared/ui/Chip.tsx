import { StyleSheet } from 'react-native';
import { sizes, useAppTheme } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
}

export function Chip({ label, isSelected, style, ...props }: ChipProps) {
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="fade"
      style={[styles.chip, { backgroundColor }, style]}
      {...props}
    >
      <Text variant="secondary" tone={isSelected ? 'inverse' : 'normal'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: sizes.controlRadius,
  },
});
