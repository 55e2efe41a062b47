import type { AppContext } from '../../shared/context';
import { describeError } from '../../shared/lib';
import { strings } from '../../shared/strings';
import { runWithProgress, showDialog } from '../../shared/ui';
import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';

// Outcomes are dialogs, not toasts: the owner may have looked away during a long run.

function showFailureDialog(context: AppContext, title: string, error: unknown): void {
  context.logError(error);
  showDialog({ title, body: describeError(error, strings.errors.actionFailed) });
}

export async function runExport(context: AppContext): Promise<void> {
  try {
    const report = await runWithProgress(strings.backup.exporting, (onProgress) =>
      exportBackup(context, onProgress),
    );
    if (!report) return;
    const warning =
      report.missingFileCount > 0 ? ` ${strings.backup.missingFiles(report.missingFileCount)}` : '';
    showDialog({
      title: strings.backup.exported,
      body: strings.backup.saved(report.chatCount, report.noteCount) + warning,
    });
  } catch (error) {
    showFailureDialog(context, strings.backup.exportFailed, error);
  }
}

/** A new phone has never been asked, and iOS arms nothing until it has. */
async function requestReminderPermission({ scheduler, changes }: AppContext): Promise<void> {
  await scheduler.requestPermission();
  changes.publish({ type: 'backup-restored' });
}

export async function runRestore(context: AppContext): Promise<void> {
  try {
    const [file] = await context.picker.pickFiles({ allowMultiple: false });
    if (!file) return;
    const { chatCount, noteCount, fileCount, upcomingReminderCount } = await runWithProgress(
      strings.backup.restoring,
      (onProgress) => restoreBackup(context, file, onProgress),
    );
    if (upcomingReminderCount > 0) await requestReminderPermission(context).catch(context.logError);
    const hasAdded = chatCount + noteCount > 0;
    showDialog({
      title: strings.backup.restored,
      body: hasAdded
        ? strings.backup.added(chatCount, noteCount, fileCount)
        : strings.backup.nothingToAdd,
    });
  } catch (error) {
    showFailureDialog(context, strings.backup.restoreFailed, error);
  }
}
