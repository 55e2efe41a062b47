import { createStore } from 'zustand';
import { loadPreferences } from '../entities/preferences';
import { applyNotificationEvent } from '../features/reminders';
import { createChangeBus, type AppContext } from '../shared/context';
import { openDatabase } from '../shared/db';
import type { JumpRequest } from '../shared/navigation';
import type { Services } from '../shared/ports';
import { reportCrash } from './crashReports';

export type Runtime = ReturnType<typeof createRuntime>;

function logError(error: unknown): void {
  console.warn(error);
}

/** The part of the app that also runs without a screen, as it does for Snooze. */
export function createRuntime(services: Services) {
  const preferencesLoaded = loadPreferences(services.keyValueStore).catch(logError);
  /** Holds a notification press until navigation is ready for it. */
  const pressedNotification = createStore<{ request: JumpRequest | null }>(() => ({
    request: null,
  }));
  let contextPromise: Promise<AppContext> | null = null;

  async function openContext(): Promise<AppContext> {
    try {
      const database = await openDatabase(services.databaseFile, services.keyValueStore);
      return { ...services, database, changes: createChangeBus(), logError };
    } catch (error) {
      contextPromise = null;
      throw error;
    }
  }

  /** Opens the database on first use, and again after a failed attempt. */
  function getContext(): Promise<AppContext> {
    contextPromise ??= openContext();
    return contextPromise;
  }

  services.setUncaughtErrorListener((error, isFatal) =>
    reportCrash(services.crashReporter, error, isFatal),
  );
  services.scheduler.setEventListener(async (event) => {
    if (event.type === 'pressed') {
      pressedNotification.setState({ request: { messageId: event.messageId } });
    }
    await getContext()
      .then((context) => applyNotificationEvent(context, event))
      .catch(logError);
  });

  return { services, preferencesLoaded, pressedNotification, getContext, logError };
}
