import { create } from 'zustand';
import { getAbsolutePath, type Attachment } from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { createTaskQueue } from '../../shared/lib';

interface Playback {
  attachmentId: string;
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
}

/** There is one player, so at most one attachment is loaded. */
export const usePlayback = create<{ current: Playback | null }>(() => ({ current: null }));

const enqueueTask = createTaskQueue();

function getPlayback(attachmentId: string): Playback | null {
  const { current } = usePlayback.getState();
  return current?.attachmentId === attachmentId ? current : null;
}

function updatePlayback(attachmentId: string, update: Partial<Playback>): void {
  const playback = getPlayback(attachmentId);
  if (playback) usePlayback.setState({ current: { ...playback, ...update } });
}

async function unloadAudio({ player }: AppContext): Promise<void> {
  usePlayback.setState({ current: null });
  await player.stop();
}

async function loadAudio(
  context: AppContext,
  { id, path, durationMs }: Attachment,
): Promise<Playback> {
  await unloadAudio(context);
  await context.player.start(getAbsolutePath(context.files, path), {
    onProgress: (positionMs, totalMs) =>
      updatePlayback(id, { positionMs, durationMs: durationMs ?? totalMs }),
    onEnd() {
      if (getPlayback(id)) usePlayback.setState({ current: null });
    },
  });
  const playback = {
    attachmentId: id,
    isPlaying: true,
    positionMs: 0,
    durationMs: durationMs ?? 0,
  };
  usePlayback.setState({ current: playback });
  return playback;
}

export function togglePlayback(context: AppContext, attachment: Attachment): Promise<void> {
  return enqueueTask(async () => {
    const playback = getPlayback(attachment.id);
    if (!playback) {
      await loadAudio(context, attachment);
      return;
    }
    await (playback.isPlaying ? context.player.pause() : context.player.resume());
    updatePlayback(attachment.id, { isPlaying: !playback.isPlaying });
  });
}

export function seekPlayback(
  context: AppContext,
  attachment: Attachment,
  fraction: number,
): Promise<void> {
  return enqueueTask(async () => {
    const playback = getPlayback(attachment.id) ?? (await loadAudio(context, attachment));
    const positionMs = Math.round(fraction * playback.durationMs);
    await context.player.seek(positionMs);
    updatePlayback(attachment.id, { positionMs });
  });
}

/** With an `attachmentId`, stops only if that attachment is the one loaded. */
export function stopPlayback(context: AppContext, attachmentId?: string): Promise<void> {
  return enqueueTask(async () => {
    if (attachmentId === undefined || getPlayback(attachmentId)) await unloadAudio(context);
  });
}
