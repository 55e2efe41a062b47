import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../shared/theme';
import { useNoteHandlers } from './noteHandlers';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 48;

/** Accepts both directions, since messengers disagree on which one replies. */
export function SwipeToReply({ messageId, children }: PropsWithChildren<{ messageId: string }>) {
  const { startReply } = useNoteHandlers();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) =>
          offset.set(clamp(translationX, -REPLY_DISTANCE, REPLY_DISTANCE)),
        )
        .onEnd(({ translationX }, isComplete) => {
          offset.set(withTiming(0, { duration: durations.short }));
          if (isComplete && Math.abs(translationX) >= REPLY_DISTANCE) {
            scheduleOnRN(startReply, messageId);
          }
        }),
    [messageId, offset, startReply],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.frame, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'flex-end', maxWidth: '86%' } });
