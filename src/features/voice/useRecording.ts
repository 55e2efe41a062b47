import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useAppContext } from '../../shared/context';
import { PermissionDeniedError } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { showFailure, showPermissionToast, showToast } from '../../shared/ui';
import { stopPlayback } from './playback';
import { startRecordingSession, type RecordingSession } from './recordingSession';

type RecordingMode = 'hold' | 'hands-free';

export type Recording = ReturnType<typeof useRecording>;

export function useRecording(chatId: string, replyToId: string | null, onSent: () => void) {
  const context = useAppContext();
  const [active, setActive] = useState<{ mode: RecordingMode; durationMs: number } | null>(null);
  const slideOffset = useSharedValue(0);
  const sessionRef = useRef<RecordingSession | null>(null);
  const isMounted = useRef(false);

  // Leaving the chat keeps what was recorded.
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      sessionRef.current?.stop('send');
    };
  }, []);

  function showHint() {
    showToast(strings.voice.holdHint, {
      label: strings.voice.start,
      onPress: () => start('hands-free'),
    });
  }

  async function awaitOutcome(session: RecordingSession) {
    try {
      const outcome = await session.outcome;
      if (outcome === 'sent') onSent();
      if (outcome === 'too-short') showHint();
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        showPermissionToast(context, strings.voice.permissionDenied);
      } else showFailure(context, error, strings.voice.failed);
    } finally {
      setActive(null);
    }
  }

  function start(mode: RecordingMode) {
    // The hint's button can outlive the chat screen.
    if (!isMounted.current) return;
    sessionRef.current?.stop('send');
    context.system.triggerHaptic();
    slideOffset.set(0);
    stopPlayback(context).catch(context.logError);
    sessionRef.current = startRecordingSession(context, {
      chatId,
      replyToId,
      onDuration: (durationMs) => setActive({ mode, durationMs }),
    });
    void awaitOutcome(sessionRef.current);
  }

  const stop: RecordingSession['stop'] = (request) => sessionRef.current?.stop(request);

  return { active, slideOffset, start, stop, showHint };
}
