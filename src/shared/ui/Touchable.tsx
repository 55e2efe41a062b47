import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../theme';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** `fade` is for a control whose own fill would hide the tint. */
  feedback?: 'tint' | 'fade';
}

export function Touchable({ style, feedback = 'tint', ...props }: TouchableProps) {
  const { colors } = useAppTheme();
  const pressedStyle =
    feedback === 'tint' ? { backgroundColor: colors.surfaceVariant } : { opacity: 0.65 };
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />
  );
}
