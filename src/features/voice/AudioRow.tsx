import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../entities/message';
import { useAppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { PlayerControls, runAction, Text } from '../../shared/ui';
import { seekPlayback, stopPlayback, togglePlayback, usePlayback } from './playback';
import { parseWaveform } from './waveform';

export function AudioRow({ attachment }: { attachment: Attachment }) {
  const context = useAppContext();
  const { id, waveform, fileName } = attachment;
  const playback = usePlayback(({ current }) => (current?.attachmentId === id ? current : null));

  // Audio must not keep playing once its controls are gone.
  useEffect(() => () => void stopPlayback(context, id).catch(context.logError), [context, id]);

  return (
    <View style={styles.row}>
      {waveform === null && (
        <Text variant="secondary" numberOfLines={2}>
          {fileName}
        </Text>
      )}
      <PlayerControls
        isPlaying={playback?.isPlaying ?? false}
        positionMs={playback?.positionMs ?? 0}
        durationMs={playback?.durationMs ?? attachment.durationMs ?? 0}
        levels={waveform === null ? undefined : parseWaveform(waveform)}
        onToggle={() =>
          runAction(context, togglePlayback(context, attachment), strings.attachments.missing)
        }
        onSeek={(fraction) =>
          runAction(
            context,
            seekPlayback(context, attachment, fraction),
            strings.attachments.missing,
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 4 } });
