import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { strings } from '../../shared/strings';
import { IconButton } from '../../shared/ui';
import type { Recording } from './useRecording';

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 96;
/** Larger than any screen: the press must last wherever the finger slides. */
const PRESS_RETENTION = 2000;

export function RecordButton({ recording }: { recording: Recording }) {
  const holdStartX = useRef<number | null>(null);
  const isHandsFree = recording.active?.mode === 'hands-free';

  function startHold({ nativeEvent }: GestureResponderEvent) {
    if (isHandsFree) return recording.stop('send');
    holdStartX.current = nativeEvent.pageX;
    recording.start('hold');
  }

  function trackSlide({ nativeEvent }: GestureResponderEvent) {
    if (holdStartX.current === null) return;
    const offset = Math.min(nativeEvent.pageX - holdStartX.current, 0);
    recording.slideOffset.set(offset);
    if (offset <= -CANCEL_DISTANCE) recording.stop('cancel');
  }

  function endHold() {
    if (holdStartX.current !== null) recording.stop('send');
    holdStartX.current = null;
  }

  return (
    <IconButton
      isFilled
      icon={isHandsFree ? 'send' : 'mic'}
      label={isHandsFree ? strings.voice.stop : strings.voice.record}
      cancelable={false}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION}
      onLongPress={startHold}
      onPressMove={trackSlide}
      onPressOut={endHold}
      onPress={() => (isHandsFree ? recording.stop('send') : recording.showHint())}
      accessibilityActions={[
        { name: 'activate', label: isHandsFree ? strings.voice.stop : strings.voice.start },
      ]}
      onAccessibilityAction={() =>
        isHandsFree ? recording.stop('send') : recording.start('hands-free')
      }
    />
  );
}
