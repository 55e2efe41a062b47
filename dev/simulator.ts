import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type {
  LifecycleState,
  Palette,
  ScheduledNotification,
  SharedFile,
} from '../src/shared/ports';

export const PALETTES = {
  none: null,
  purple: {
    light: { background: '#F6EDFF', text: '#21005D' },
    dark: { background: '#17121F', text: '#EADDFF' },
  },
  blue: {
    light: { background: '#ECF3FE', text: '#041E49' },
    dark: { background: '#10151D', text: '#D3E3FD' },
  },
  orange: {
    light: { background: '#FFEDE5', text: '#341100' },
    dark: { background: '#1E1511', text: '#FFDBCB' },
  },
} satisfies Record<string, Palette | null>;

export interface ShareRecord {
  action: 'share' | 'open';
  text: string;
  files: SharedFile[];
}

const INITIAL_STATE = {
  clockOffsetMs: 0,
  uses24Hours: true,
  notificationsAllowed: true,
  exactAlarmsAllowed: true,
  microphoneAllowed: true,
  cameraAllowed: true,
  isOffline: false,
  isDiskFull: false,
  refusesMultipleFiles: false,
  paletteName: 'none' as keyof typeof PALETTES,
  pendingNotifications: [] as ScheduledNotification[],
  shownNotifications: [] as ScheduledNotification[],
  lastShare: null as ShareRecord | null,
  clipboardText: '',
  openedSettingsPage: '',
};

export type SimulatorState = typeof INITIAL_STATE;

/** The state of the simulated phone. Like a phone's, it survives a restart of the app. */
export const useSimulator = create(persist(() => INITIAL_STATE, { name: 'jotback-simulator' }));

export const lifecycleListeners = new Set<(state: LifecycleState) => void>();

export function emitLifecycle(state: LifecycleState): void {
  lifecycleListeners.forEach((listener) => listener(state));
}

export function getSimulatedTime(): number {
  return Date.now() + useSimulator.getState().clockOffsetMs;
}

/** Behaves like returning to the app after `durationMs`. */
export function advanceClock(durationMs: number): void {
  useSimulator.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
  emitLifecycle('foreground');
}

export async function openSettingsPage(openedSettingsPage: string): Promise<void> {
  useSimulator.setState({ openedSettingsPage });
}
