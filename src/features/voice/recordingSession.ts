import { requireFreeSpace } from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { createId, createTaskQueue, UserFacingError } from '../../shared/lib';
import { PermissionDeniedError, type RecordingProgress } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { addToOutbox, flushVoiceOutbox } from './outbox';
import { createWaveform } from './waveform';

const MIN_DURATION_MS = 1000;
const MAX_DURATION_MS = 30 * 60_000;
/** The recorder reports no interruptions, such as a phone call: its progress just stops. */
const STALL_TIMEOUT_MS = 3000;

export type RecordingOutcome = 'sent' | 'cancelled' | 'too-short';
type StopRequest = 'send' | 'cancel';

interface RecordingOptions {
  chatId: string;
  replyToId: string | null;
  onDuration(durationMs: number): void;
}

export interface RecordingSession {
  /** Safe at any moment, also before the microphone has started. The first request wins. */
  stop(request: StopRequest): void;
  outcome: Promise<RecordingOutcome>;
}

// There is one microphone, so a session starts only after the previous one has released it.
const enqueueTask = createTaskQueue();

function createStopSignal() {
  let resolveRequest: (request: StopRequest) => void;
  const signal = {
    isRequested: false,
    request: new Promise<StopRequest>((resolve) => {
      resolveRequest = resolve;
    }),
    stop(request: StopRequest) {
      signal.isRequested = true;
      resolveRequest(request);
    },
  };
  return signal;
}

type StopSignal = ReturnType<typeof createStopSignal>;

/** Records until the owner stops, the limit is reached, or the app loses the microphone. */
async function captureAudio(
  { recorder, system, logError }: AppContext,
  path: string,
  signal: StopSignal,
  onDuration: RecordingOptions['onDuration'],
) {
  const levelsDb: number[] = [];
  let durationMs = 0;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => signal.stop('send'), STALL_TIMEOUT_MS);
  }

  function handleProgress(progress: RecordingProgress) {
    if (signal.isRequested || progress.durationMs <= durationMs) return;
    durationMs = progress.durationMs;
    levelsDb.push(progress.levelDb);
    onDuration(durationMs);
    restartStallTimer();
    if (durationMs >= MAX_DURATION_MS) signal.stop('send');
  }

  await recorder.start(path, handleProgress);
  const unsubscribe = system.subscribeToLifecycle((state) => {
    if (state === 'background') signal.stop('send');
  });
  restartStallTimer();
  onDuration(durationMs);

  const request = await signal.request;
  clearTimeout(stallTimer);
  unsubscribe();
  // After an interruption, stopping can fail although the file holds what was recorded.
  await recorder.stop().catch(logError);
  return { request, durationMs, waveform: createWaveform(levelsDb) };
}

async function recordVoiceNote(
  context: AppContext,
  { chatId, replyToId, onDuration }: RecordingOptions,
  signal: StopSignal,
): Promise<RecordingOutcome> {
  const { recorder, files } = context;
  if ((await recorder.requestPermission()) === 'denied') {
    throw new PermissionDeniedError('Microphone permission is denied');
  }
  await requireFreeSpace(files, 0);
  await files.makeDirectory(files.cacheDirectory);
  if (signal.isRequested) return (await signal.request) === 'send' ? 'too-short' : 'cancelled';

  const path = `${files.cacheDirectory}/${createId()}.${recorder.format.extension}`;
  const { request, durationMs, waveform } = await captureAudio(context, path, signal, onDuration);
  if (request === 'cancel' || durationMs < MIN_DURATION_MS) {
    await files.remove(path);
    return request === 'cancel' ? 'cancelled' : 'too-short';
  }

  await addToOutbox(context, path, { chatId, replyToId, durationMs, waveform });
  try {
    await flushVoiceOutbox(context);
  } catch (error) {
    context.logError(error);
    throw new UserFacingError(strings.voice.postponed);
  }
  return 'sent';
}

export function startRecordingSession(
  context: AppContext,
  options: RecordingOptions,
): RecordingSession {
  const signal = createStopSignal();
  return {
    stop: signal.stop,
    outcome: enqueueTask(() => recordVoiceNote(context, options, signal)),
  };
}
