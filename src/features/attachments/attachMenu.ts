import { create } from 'zustand';
import type { AppContext } from '../../shared/context';
import { PermissionDeniedError, type PickedFile } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { showFailure, showMenu, showPermissionToast, type IconName } from '../../shared/ui';
import { addFilesToTray, type ImportProgress } from './importFiles';

// Keyed by chat and kept outside components, because a long copy outlives the chat screen.
const useImports = create<Record<string, ImportProgress | undefined>>(() => ({}));

export function useImportProgress(chatId: string): ImportProgress | undefined {
  return useImports((imports) => imports[chatId]);
}

export function useIsImporting(chatId: string): boolean {
  return useImports((imports) => imports[chatId] !== undefined);
}

async function attachFiles(
  context: AppContext,
  chatId: string,
  pickFiles: () => Promise<PickedFile[]>,
): Promise<void> {
  try {
    await addFilesToTray(context, chatId, await pickFiles(), (progress) =>
      useImports.setState({ [chatId]: progress }),
    );
  } catch (error) {
    if (error instanceof PermissionDeniedError) {
      showPermissionToast(context, strings.attachments.cameraDenied);
    } else showFailure(context, error);
  } finally {
    useImports.setState({ [chatId]: undefined });
  }
}

export function showAttachMenu(context: AppContext, chatId: string): void {
  const { picker } = context;
  const createAction = (icon: IconName, label: string, pickFiles: () => Promise<PickedFile[]>) => ({
    icon,
    label,
    onPress: () => void attachFiles(context, chatId, pickFiles),
  });
  showMenu(strings.attachments.attach, [
    createAction('camera', strings.attachments.takePhoto, () => picker.takePhoto()),
    createAction('video', strings.attachments.recordVideo, () => picker.recordVideo()),
    createAction('image', strings.attachments.gallery, () => picker.pickFromGallery()),
    createAction('file', strings.attachments.file, () => picker.pickFiles({ allowMultiple: true })),
  ]);
}
