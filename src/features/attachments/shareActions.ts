import type { Attachment } from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { runWithProgress, showToast } from '../../shared/ui';
import { shareAllFiles, shareFirstFile, stageFiles, type ShareOutcome } from './shareFiles';

function stageWithProgress(context: AppContext, attachments: Attachment[]) {
  return runWithProgress(strings.common.loading, () => stageFiles(context, attachments));
}

export async function shareContent(
  context: AppContext,
  text: string,
  attachments: Attachment[],
  scope: ShareOutcome = 'everything',
): Promise<void> {
  const shareFiles = scope === 'everything' ? shareAllFiles : shareFirstFile;
  const outcome = await shareFiles(context, text, await stageWithProgress(context, attachments));
  if (outcome === 'first-file') {
    showToast(text ? strings.attachments.sharedFirstAndCopied : strings.attachments.sharedFirst);
  }
}

export async function openAttachment(context: AppContext, attachment: Attachment): Promise<void> {
  for (const file of await stageWithProgress(context, [attachment])) {
    await context.shareSheet.openFile(file);
  }
}
