import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../theme';

export function FadeIn({ style, ...props }: ViewProps) {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: durations.short })), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
