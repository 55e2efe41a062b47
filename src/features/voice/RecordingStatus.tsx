import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatDuration } from '../../shared/lib';
import { strings } from '../../shared/strings';
import { sizes, useAppTheme } from '../../shared/theme';
import { IconButton, Text } from '../../shared/ui';
import type { Recording } from './useRecording';

/** Covers the text field, which stays mounted so that the keyboard does not move under the thumb. */
export function RecordingStatus({ recording }: { recording: Recording }) {
  const { colors } = useAppTheme();
  const { active, slideOffset } = recording;
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: slideOffset.get() }] }));
  if (!active) return null;

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.outline },
      ]}
    >
      <View style={[styles.dot, { backgroundColor: colors.error }]} />
      <Text role="timer">{formatDuration(active.durationMs)}</Text>
      <View style={styles.cancelArea}>
        {active.mode === 'hold' ? (
          <Animated.View style={[styles.hint, slideStyle]}>
            <Text variant="caption" tone="muted" numberOfLines={2} adjustsFontSizeToFit>
              {strings.voice.slideToCancel}
            </Text>
          </Animated.View>
        ) : (
          <IconButton
            icon="trash"
            label={strings.voice.cancel}
            onPress={() => recording.stop('cancel')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: sizes.outline,
    borderRadius: sizes.fieldRadius,
  },
  hint: { maxWidth: '100%' },
  dot: { width: 10, height: 10 },
  cancelArea: { flex: 1, alignItems: 'flex-end', overflow: 'hidden' },
});
