import { createChat, createTestContext, listNotes } from '../../../../test/support/testContext';
import { PermissionDeniedError } from '../../../shared/ports';
import { flushVoiceOutbox } from '../outbox';
import { startRecordingSession } from '../recordingSession';
import { createWaveform } from '../waveform';

let context;
let chatId;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext();
  chatId = await createChat(context);
});

const startSession = () =>
  startRecordingSession(context, { chatId, replyToId: null, onDuration() {} });
const listDurations = async () =>
  (await listNotes(context, chatId)).map((note) => note.attachments[0].durationMs);

async function recordFor(durationMs) {
  const session = startSession();
  await jest.advanceTimersByTimeAsync(0);
  context.recorder.emitProgress({ durationMs, levelDb: -10 });
  return session;
}

it('sends a recording on release', async () => {
  const session = await recordFor(3000);
  session.stop('send');
  await session.outcome;
  expect(await listDurations()).toEqual([3000]);
});

it.each([
  [999, 'send', 'too-short'],
  [5000, 'cancel', 'cancelled'],
])('keeps nothing of %i ms that ends with "%s"', async (durationMs, request, expected) => {
  const session = await recordFor(durationMs);
  session.stop(request);
  expect(await session.outcome).toBe(expected);
  expect([await listDurations(), context.files.listFiles('')]).toEqual([[], []]);
});

it('sends by itself at 30 minutes', async () => {
  await (
    await recordFor(1_800_000)
  ).outcome;
  expect(await listDurations()).toEqual([1_800_000]);
});

it('keeps 20 s and releases the microphone when the app goes to the background', async () => {
  const session = await recordFor(20_000);
  context.system.emitLifecycle('background');
  await session.outcome;
  expect([await listDurations(), context.recorder.isRecording]).toEqual([[20_000], false]);
});

it('keeps what was recorded before an interruption', async () => {
  const session = await recordFor(8000);
  await jest.advanceTimersByTimeAsync(3000);
  await session.outcome;
  expect(await listDurations()).toEqual([8000]);
});

it('never starts the microphone when released during the permission prompt', async () => {
  context.recorder.requestPermission = () =>
    new Promise((resolve) => setTimeout(resolve, 2000, 'granted'));
  const startRecorder = jest.spyOn(context.recorder, 'start');
  const session = startSession();
  await jest.advanceTimersByTimeAsync(1000);
  session.stop('send');
  await jest.advanceTimersByTimeAsync(1000);
  await session.outcome;
  expect(startRecorder).not.toHaveBeenCalled();
});

it('rejects when the microphone is refused', async () => {
  context.recorder.requestPermission = async () => 'denied';
  await expect(startSession().outcome).rejects.toThrow(PermissionDeniedError);
});

it('keeps a recording through a full disk and adds it after a restart', async () => {
  const session = await recordFor(5000);
  context.files.freeSpace = 0;
  session.stop('send');
  await expect(session.outcome).rejects.toThrow('The recording is kept');

  context.files.freeSpace = Infinity;
  await flushVoiceOutbox(await createTestContext(context));
  expect(await listDurations()).toEqual([5000]);
});

it('draws the waveform from the measured levels', () => {
  expect(createWaveform([-160, 0])).toBe('0'.repeat(16) + '9'.repeat(16));
});
