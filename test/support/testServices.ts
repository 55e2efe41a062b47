import { createZipArchiver } from '../../dev/standins/zipArchiver';
import { createMemoryDatabaseFile } from './memoryDatabase';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createMemoryScheduler } from './memoryScheduler';
import { createTestClock } from './testClock';

export const SAVED_FILE_PATH = '/downloads/backup.zip';

function createListenerSet() {
  const listeners = new Set();
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return { listeners, subscribe };
}

function createTestSystem() {
  const lifecycle = createListenerSet();
  const system = {
    clipboardText: '',
    getPalette: () => null,
    setColorScheme() {},
    triggerHaptic() {},
    copyText(text) {
      system.clipboardText = text;
    },
    subscribeToLifecycle: lifecycle.subscribe,
    subscribeToBackButton: createListenerSet().subscribe,
    emitLifecycle: (state) => lifecycle.listeners.forEach((listener) => listener(state)),
  };
  return system;
}

function createTestRecorder(files) {
  const recorder = {
    format: { extension: 'm4a', mimeType: 'audio/mp4' },
    isRecording: false,
    emitProgress: null,
    requestPermission: async () => 'granted',
    async start(path, onProgress) {
      await files.writeText(path, 'audio bytes');
      Object.assign(recorder, { isRecording: true, emitProgress: onProgress });
    },
    async stop() {
      recorder.isRecording = false;
    },
  };
  return recorder;
}

export function createTestServices(databaseFile = createMemoryDatabaseFile()) {
  const clock = createTestClock();
  const files = createMemoryFileSystem();
  return {
    clock,
    files,
    databaseFile,
    keyValueStore: createMemoryKeyValueStore(),
    scheduler: createMemoryScheduler(clock),
    system: createTestSystem(),
    recorder: createTestRecorder(files),
    archiver: createZipArchiver(files, {
      readBlob: async (path) => new Blob([files.readBytes(path)]),
      writeBlob: async (path, blob) => files.createFile(path, await blob.arrayBuffer()),
    }),
    picker: {
      releaseFile: (file) => files.remove(file.source),
      async saveFile(path) {
        await files.createFile(SAVED_FILE_PATH, files.readBytes(path));
        return 'saved';
      },
    },
    mediaDecoder: {
      async createThumbnail({ targetPath }) {
        await files.writeText(targetPath, 'thumbnail bytes');
        return { width: 800, height: 600 };
      },
      readAudioDurationMs: async () => 4200,
    },
    setUncaughtErrorListener() {},
  };
}
