import type { Services } from '../../src/shared/ports';
import { getSimulatedTime, useSimulator } from '../simulator';
import { player, recorder } from './audio';
import { pageFetcher } from './cannedPages';
import { createDatabaseFile } from './databaseFile';
import { fileSystem, readBlob, writeBlob } from './fileSystem';
import { mediaDecoder } from './mediaDecoder';
import { picker } from './picker';
import { scheduler } from './scheduler';
import { shareSheet, system } from './system';
import { DateTimePicker, VideoPlayer, WebPage } from './views';
import { createZipArchiver } from './zipArchiver';

export function createBrowserServices(): Services {
  return {
    databaseFile: createDatabaseFile(),
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(`jotback:${key}`),
      setItem: async (key, value) => localStorage.setItem(`jotback:${key}`, value),
    },
    files: fileSystem,
    archiver: createZipArchiver(fileSystem, { readBlob, writeBlob }),
    scheduler,
    picker,
    mediaDecoder,
    recorder,
    player,
    shareSheet,
    pageFetcher,
    clock: { now: getSimulatedTime, uses24HourFormat: () => useSimulator.getState().uses24Hours },
    system,
    crashReporter: { report() {} },
    setUncaughtErrorListener: (listener) =>
      window.addEventListener('error', ({ error }) => listener(error, false)),
    VideoPlayer,
    WebPage,
    DateTimePicker,
  };
}
