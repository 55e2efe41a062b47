import { useEffect } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { getBubbleColor } from '../../../shared/colors';
import type { JumpRequest } from '../../../shared/navigation';
import { durations, sizes, useAppTheme } from '../../../shared/theme';

interface HighlightProps {
  /** A new request restarts the animation. */
  request: JumpRequest;
  color: string;
  style: ViewStyle;
}

export function Highlight({ request, color, style }: HighlightProps) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(1);
    opacity.set(
      withDelay(
        durations.highlight,
        withTiming(0, { duration: durations.medium }),
        ReduceMotion.Never,
      ),
    );
  }, [opacity, request]);

  const backgroundColor = getBubbleColor(getBubbleColor(colors.background, color), color);
  return (
    <Animated.View
      testID="highlight"
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        style,
        { backgroundColor, borderColor: colors.outline },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { borderWidth: sizes.outline, pointerEvents: 'none' },
});
