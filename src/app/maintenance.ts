import { sweepUnownedFiles } from '../entities/message';
import { startReminderSync } from '../features/reminders';
import { flushVoiceOutbox } from '../features/voice';
import type { AppContext } from '../shared/context';
import type { Unsubscribe } from '../shared/ports';

/** Finishes what a crash left half done, and starts the tasks that run while the app is open. */
export function startMaintenance(context: AppContext): Unsubscribe {
  const { files, system, logError } = context;
  const sendWaitingRecordings = () => void flushVoiceOutbox(context).catch(logError);

  files.remove(files.cacheDirectory).catch(logError);
  void sweepUnownedFiles(context);
  sendWaitingRecordings();

  const stopReminderSync = startReminderSync(context);
  const unsubscribe = system.subscribeToLifecycle((state) => {
    if (state === 'foreground') sendWaitingRecordings();
  });
  return () => {
    stopReminderSync();
    unsubscribe();
  };
}
