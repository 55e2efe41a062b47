import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { strings } from '../strings';
import { useAppTheme } from '../theme';

const HEIGHT = 44;
const VIEW_BOX_WIDTH = 100;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;
const ACCESSIBILITY_STEP = 0.1;

interface SeekBarProps {
  fraction: number;
  /** Bar heights from 0 to 1. Without them the track is a plain line. */
  levels?: number[];
  onSeek(fraction: number): void;
}

function drawBar(x: number, width: number, level: number): string {
  const height = MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  return `M${x} ${(HEIGHT - height) / 2}h${width}v${height}h${-width}z`;
}

function drawTrack(levels: number[] | undefined, fraction: number): string {
  if (!levels) return drawBar(0, fraction * VIEW_BOX_WIDTH, 0);
  const pitch = VIEW_BOX_WIDTH / levels.length;
  return levels
    .slice(0, Math.round(fraction * levels.length))
    .map((level, index) => drawBar(index * pitch, pitch * 0.6, level))
    .join('');
}

export function SeekBar({ fraction, levels, onSeek }: SeekBarProps) {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const shownFraction = clamp(dragFraction ?? fraction, 0, 1);
  const seekTo = (target: number) => onSeek(clamp(target, 0, 1));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => seekTo(x / width));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .onUpdate(({ x }) => setDragFraction(x / width))
    .onEnd(({ x }) => seekTo(x / width))
    .onFinalize(() => setDragFraction(null));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={strings.attachments.seek}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(shownFraction * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={drawTrack(levels, 1)} fill={colors.outlineVariant} />
          <Path d={drawTrack(levels, shownFraction)} fill={colors.primary} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: HEIGHT } });
