import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../shared/ports';
import { createAudioPlayer } from './media/audioPlayer';
import { createAudioRecorder } from './media/audioRecorder';
import { filePicker } from './media/filePicker';
import { mediaDecoder } from './media/mediaDecoder';
import { reminderScheduler } from './reminders/reminderScheduler';
import { databaseFile } from './storage/databaseFile';
import { fileSystem } from './storage/fileSystem';
import { zipArchiver } from './storage/zipArchiver';
import { clock } from './system/clock';
import { operatingSystem } from './system/operatingSystem';
import { pageFetcher } from './system/pageFetcher';
import { shareSheet } from './system/shareSheet';
import { setUncaughtErrorListener } from './system/uncaughtErrors';
import { DialogDateTimePicker } from './views/DialogDateTimePicker';
import { InlineDateTimePicker } from './views/InlineDateTimePicker';
import { VideoPlayer } from './views/VideoPlayer';
import { WebPage } from './views/WebPage';

export function createDeviceServices(): Services {
  return {
    databaseFile,
    keyValueStore: createAsyncStorage('preferences'),
    files: fileSystem,
    archiver: zipArchiver,
    scheduler: reminderScheduler,
    picker: filePicker,
    mediaDecoder,
    recorder: createAudioRecorder(),
    player: createAudioPlayer(),
    shareSheet,
    pageFetcher,
    clock,
    system: operatingSystem,
    setUncaughtErrorListener,
    VideoPlayer,
    WebPage,
    DateTimePicker: Platform.OS === 'android' ? DialogDateTimePicker : InlineDateTimePicker,
  };
}
