import dayjs from 'dayjs';
import { useWindowDimensions } from 'react-native';
import { getBaseName } from '../../src/shared/lib';
import { requestSamples } from '../samples/loadSamples';
import {
  advanceClock,
  emitLifecycle,
  getSimulatedTime,
  PALETTES,
  useSimulator,
  type SimulatorState,
} from '../simulator';
import { fileSystem } from '../standins/fileSystem';

const MIN_WINDOW_WIDTH = 760;
const CLOCK_STEPS_MINUTES = { '+1 min': 1, '+10 min': 10, '+1 hour': 60, '+1 day': 1440 };

type FlagName = {
  [Key in keyof SimulatorState]: SimulatorState[Key] extends boolean ? Key : never;
}[keyof SimulatorState];

/** On a phone these change in system settings, after which the app returns to the foreground. */
function changeSettings(update: Partial<SimulatorState>): void {
  useSimulator.setState(update);
  emitLifecycle('foreground');
}

function Flag({ name, label }: { name: FlagName; label: string }) {
  const isChecked = useSimulator((state) => state[name]);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => changeSettings({ [name]: !isChecked })}
      />{' '}
      {label}
    </label>
  );
}

export function Panel() {
  const {
    clockOffsetMs,
    paletteName,
    lastShare,
    clipboardText,
    openedSettingsPage,
    pendingNotifications,
  } = useSimulator();
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;

  return (
    <aside aria-label="Simulated phone">
      <fieldset>
        <legend>Clock</legend>
        <output>
          {dayjs(getSimulatedTime()).format('ddd D MMM HH:mm')} · {pendingNotifications.length}{' '}
          armed
        </output>
        {Object.entries(CLOCK_STEPS_MINUTES).map(([label, minutes]) => (
          <button key={label} onClick={() => advanceClock(minutes * 60_000)}>
            {label}
          </button>
        ))}
        <button onClick={() => advanceClock(-clockOffsetMs)}>Reset</button>
        <Flag name="uses24Hours" label="24-hour time" />
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <Flag name="notificationsAllowed" label="Notifications" />
        <Flag name="exactAlarmsAllowed" label="Exact alarms" />
        <Flag name="microphoneAllowed" label="Microphone" />
        <Flag name="cameraAllowed" label="Camera" />
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Flag name="isOffline" label="Offline" />
        <Flag name="isDiskFull" label="Disk full" />
        <Flag name="refusesMultipleFiles" label="Sharing several files fails" />
        <label>
          System palette{' '}
          <select
            value={paletteName}
            onChange={({ target }) =>
              changeSettings({ paletteName: target.value as typeof paletteName })
            }
          >
            {Object.keys(PALETTES).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
      </fieldset>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => requestSamples('showcase')}>Load sample notes</button>
        <button onClick={() => requestSamples({ noteCount: 100_000 })}>Load 100,000 notes</button>
      </fieldset>
      <fieldset>
        <legend>Left the app</legend>
        <output>Clipboard: {clipboardText || '–'}</output>
        <output>Settings page: {openedSettingsPage || '–'}</output>
        <output>
          {lastShare?.action === 'open' ? 'Opened' : 'Shared'}: {lastShare?.text ?? '–'}
        </output>
        {lastShare?.files.map(({ path }) => (
          <a key={path} href={fileSystem.toUri(path)} target="_blank">
            {getBaseName(path)}
          </a>
        ))}
      </fieldset>
    </aside>
  );
}
