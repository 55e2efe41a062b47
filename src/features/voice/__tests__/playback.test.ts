import { seekPlayback, stopPlayback, togglePlayback, usePlayback } from '../playback';

const FIRST = { id: 'first', path: 'first.m4a', durationMs: 10_000 };
const SECOND = { id: 'second', path: 'second.m4a', durationMs: 4000 };

let context;

beforeEach(() => {
  const player = {
    start: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    seek: jest.fn(),
    stop: jest.fn(),
  };
  context = { files: { dataDirectory: '/data' }, player };
  usePlayback.setState({ current: null });
});

it('pauses on the second toggle', async () => {
  await Promise.all([togglePlayback(context, FIRST), togglePlayback(context, FIRST)]);
  expect(context.player.pause).toHaveBeenCalledTimes(1);
  expect(usePlayback.getState().current).toMatchObject({ attachmentId: 'first', isPlaying: false });
});

it('ignores a late event from the audio that was replaced', async () => {
  await togglePlayback(context, FIRST);
  await togglePlayback(context, SECOND);
  context.player.start.mock.calls[0][1].onEnd();
  expect(usePlayback.getState().current).toMatchObject({ attachmentId: 'second', isPlaying: true });
});

it('starts audio that is not loaded before seeking in it', async () => {
  await seekPlayback(context, FIRST, 0.25);
  expect(context.player.start).toHaveBeenCalledWith('/data/first.m4a', expect.anything());
  expect(context.player.seek).toHaveBeenCalledWith(2500);
});

it("keeps playing when another attachment's row unmounts", async () => {
  await togglePlayback(context, FIRST);
  await stopPlayback(context, SECOND.id);
  expect(usePlayback.getState().current).toMatchObject({ attachmentId: 'first' });
});
