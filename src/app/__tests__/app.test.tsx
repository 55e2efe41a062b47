import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '..';
import { createChat, createTestContext } from '../../../test/support/testContext';
import { sendNote } from '../../features/notes';
import { setReminder } from '../../features/reminders/reminderCommands';
import * as bubbleModule from '../../widgets/timeline/bubble/Bubble';

let context;
let chatId;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext();
  chatId = await createChat(context);
});

afterEach(() => jest.restoreAllMocks());

async function flushUpdates() {
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

async function renderApp(App = createApp(context)) {
  render(<App />);
  await flushUpdates();
}

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

describe('bubble renders', () => {
  let bubbleSpy;

  beforeEach(async () => {
    const listId = await sendNote(context, chatId, 'list\n[ ] tea');
    await sendNote(context, chatId, 'reply', listId);
    bubbleSpy = jest.spyOn(bubbleModule, 'Bubble');
    await renderApp();
    await pressElement('button', /^Work/);
    bubbleSpy.mockClear();
  });

  const listRenderedBodies = () => bubbleSpy.mock.calls.map(([props]) => props.message.body);

  it('a keystroke re-renders none', async () => {
    fireEvent.changeText(screen.getByLabelText('Note'), 'a');
    await flushUpdates();
    expect(listRenderedBodies()).toEqual([]);
  });

  it('a tick re-renders one', async () => {
    await pressElement('checkbox', 'tea');
    expect(listRenderedBodies()).toEqual(['list']);
  });

  it('a send renders only the new one', async () => {
    fireEvent.changeText(screen.getByLabelText('Note'), 'new');
    await pressElement('button', 'Send');
    expect(listRenderedBodies()).toEqual(['new']);
  });
});

it('lets a screen reader record without holding', async () => {
  const activateEvent = { nativeEvent: { actionName: 'activate' } };
  context.player = { stop: async () => {} };
  await renderApp();
  await pressElement('button', /^Work/);
  fireEvent(
    screen.getByRole('button', { name: 'Record voice note' }),
    'accessibilityAction',
    activateEvent,
  );
  await flushUpdates();
  act(() => context.recorder.emitProgress({ durationMs: 4000, levelDb: -20 }));
  fireEvent(
    screen.getByRole('button', { name: 'Stop and send' }),
    'accessibilityAction',
    activateEvent,
  );
  await flushUpdates();
  expect(screen.getByTestId('note')).toHaveTextContent(/0:04/);
});

describe('a notification while the app is closed', () => {
  let notificationId;

  beforeEach(async () => {
    await setReminder(
      context,
      await sendNote(context, chatId, 'Call the vet'),
      context.clock.now() + 60_000,
    );
    context.clock.advance(60_000);
    await context.scheduler.deliverDue();
    notificationId = context.scheduler.delivered[0].id;
  });

  it('snoozes without mounting the app', async () => {
    createApp(context);
    await context.scheduler.snooze(notificationId);
    expect(await context.scheduler.listScheduled()).toMatchObject([
      { fireAt: context.clock.now() + 600_000 },
    ]);
  });

  it('opens its note although the press precedes navigation', async () => {
    const App = createApp(context);
    await context.scheduler.press(notificationId);
    await renderApp(App);
    expect(screen.getByTestId('note')).toHaveTextContent(/Call the vet/);
  });
});

it('asks for no permission at launch', async () => {
  const requestSpy = jest.spyOn(context.scheduler, 'requestPermission');
  await renderApp();
  expect(requestSpy).not.toHaveBeenCalled();
});

describe('an unusable database', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  it('says that it is from a newer version', async () => {
    context.databaseFile.sqlite.exec('PRAGMA user_version = 999');
    await renderApp();
    expect(screen.getByText('These notes need a newer Jotback')).toBeOnTheScreen();
  });

  it('says that it is damaged, and shares the raw file', async () => {
    context.databaseFile.connection.execute = () =>
      Promise.reject(new Error('database disk image is malformed'));
    context.databaseFile.copyTo = async (directory) => [`${directory}/jotback.db`];
    context.shareSheet = { share: jest.fn() };
    await renderApp();
    expect(screen.getByText('The notes file is damaged')).toBeOnTheScreen();
    await pressElement('button', 'Share the notes file');
    expect(context.shareSheet.share).toHaveBeenCalledWith('', [
      expect.objectContaining({ path: expect.stringMatching(/jotback\.db$/) }),
    ]);
  });
});

describe('crash reports', () => {
  let emitUncaughtError;

  beforeEach(() => {
    context.crashReporter = { report: jest.fn() };
    context.setUncaughtErrorListener = (listener) => (emitUncaughtError = listener);
  });

  it('sends nothing by default', async () => {
    await renderApp();
    emitUncaughtError(new Error('failed'), true);
    expect(context.crashReporter.report).not.toHaveBeenCalled();
  });

  it('leaves out the error message, which can quote a note', async () => {
    await context.keyValueStore.setItem('crashReports', 'true');
    await renderApp();
    emitUncaughtError(new TypeError('secret\nat secret place 10:30'), true);
    const [[report]] = context.crashReporter.report.mock.calls;
    expect(report).toMatchObject({
      errorName: 'TypeError',
      stackFrames: expect.arrayContaining([expect.stringContaining('app.test')]),
    });
    expect(JSON.stringify(report)).not.toContain('secret');
  });

  it('reports a render error and offers a way back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await context.keyValueStore.setItem('crashReports', 'true');
    context.clock.uses24HourFormat = () => {
      throw new RangeError('failed');
    };
    await renderApp();
    expect(context.crashReporter.report).toHaveBeenCalledWith(
      expect.objectContaining({ errorName: 'RangeError' }),
    );
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it('says that a build without a crash reporter sends nothing', async () => {
  await renderApp();
  await pressElement('button', 'Settings');
  expect(screen.getByRole('switch')).toHaveTextContent(/This build sends nothing/);
});
