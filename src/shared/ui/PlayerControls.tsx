import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../lib';
import { strings } from '../strings';
import { IconButton } from './IconButton';
import { SeekBar } from './SeekBar';
import { Text } from './Text';

interface PlayerControlsProps {
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
  levels?: number[];
  onToggle(): void;
  onSeek(fraction: number): void;
}

export function PlayerControls({
  isPlaying,
  positionMs,
  durationMs,
  levels,
  onToggle,
  onSeek,
}: PlayerControlsProps) {
  const action = isPlaying ? 'pause' : 'play';
  return (
    <View style={styles.controls}>
      <IconButton isFilled icon={action} label={strings.attachments[action]} onPress={onToggle} />
      <SeekBar
        fraction={durationMs > 0 ? positionMs / durationMs : 0}
        levels={levels}
        onSeek={onSeek}
      />
      <Text variant="secondary" tone="muted">
        {formatDuration(positionMs || durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
