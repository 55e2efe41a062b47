import { getNextFireTime } from '../../entities/reminder';
import type { AppContext, DataChange } from '../../shared/context';
import type { Unsubscribe } from '../../shared/ports';
import { reconcileReminders } from './reconcile';

const SCHEDULE_CHANGE_TYPES: DataChange['type'][] = [
  'note-changed',
  'chat-changed',
  'backup-restored',
];
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Reconciles now, on foreground, after changes that matter, and when a reminder comes due. */
export function startReminderSync(context: AppContext): Unsubscribe {
  const { database, changes, system, clock, logError } = context;
  let dueTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function restartDueTimer() {
    const fireAt = await database.read(getNextFireTime);
    clearTimeout(dueTimer);
    if (fireAt === null || isStopped) return;
    dueTimer = setTimeout(
      () => runReconciliation(false),
      Math.min(fireAt - clock.now(), MAX_TIMEOUT_MS),
    );
  }

  function runReconciliation(rearmAll: boolean) {
    reconcileReminders(context, { rearmAll }).then(restartDueTimer).catch(logError);
  }

  const unsubscribeFromChanges = changes.subscribe(({ type }) => {
    if (SCHEDULE_CHANGE_TYPES.includes(type)) runReconciliation(false);
    if (type === 'reminders-changed') restartDueTimer().catch(logError);
  });
  const unsubscribeFromLifecycle = system.subscribeToLifecycle((state) => {
    if (state === 'foreground') runReconciliation(true);
  });
  runReconciliation(true);

  return () => {
    isStopped = true;
    clearTimeout(dueTimer);
    unsubscribeFromChanges();
    unsubscribeFromLifecycle();
  };
}
