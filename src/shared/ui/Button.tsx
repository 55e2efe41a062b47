import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../theme';
import { OutlinedBox } from './OutlinedBox';
import { Text } from './Text';

export interface Action {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function Button({
  label,
  isDestructive,
  onPress,
  style,
}: Action & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable role="button" onPress={() => onPress()} style={style}>
      {({ pressed }) => (
        <OutlinedBox isSunk={pressed} contentStyle={styles.face}>
          <Text variant="strong" tone={isDestructive ? 'danger' : 'normal'} style={styles.label}>
            {label}
          </Text>
        </OutlinedBox>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { textAlign: 'center' },
});
