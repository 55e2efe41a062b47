import { create } from 'zustand';
import type { AppContext } from '../../shared/context';
import { PermissionDeniedError, type FilePicker, type PickedFile } from '../../shared/ports';
import { strings } from '../../shared/strings';
import {
  showFailure,
  showMenu,
  showPermissionToast,
  showToast,
  type IconName,
} from '../../shared/ui';
import { addFilesToTray, type ImportProgress } from './importFiles';

// Keyed by chat and kept outside components, because a long copy outlives the chat screen.
const useImports = create<Record<string, ImportProgress | undefined>>(() => ({}));

export function useImportProgress(chatId: string): ImportProgress | undefined {
  return useImports((imports) => imports[chatId]);
}

export function useIsImporting(chatId: string): boolean {
  return useImports((imports) => imports[chatId] !== undefined);
}

interface FileSource {
  icon: IconName;
  label: string;
  isCamera?: boolean;
  pickFiles(picker: FilePicker): Promise<PickedFile[]>;
}

const FILE_SOURCES: FileSource[] = [
  {
    icon: 'camera',
    label: strings.attachments.takePhoto,
    isCamera: true,
    pickFiles: (picker) => picker.takePhoto(),
  },
  {
    icon: 'video',
    label: strings.attachments.recordVideo,
    isCamera: true,
    pickFiles: (picker) => picker.recordVideo(),
  },
  {
    icon: 'image',
    label: strings.attachments.gallery,
    pickFiles: (picker) => picker.pickFromGallery(),
  },
  {
    icon: 'file',
    label: strings.attachments.file,
    pickFiles: (picker) => picker.pickFiles({ allowMultiple: true }),
  },
];

async function attachFiles(context: AppContext, chatId: string, source: FileSource): Promise<void> {
  /** A capture exists nowhere else, so refusing it must not destroy it. */
  function offerToSaveCapture(file: PickedFile, failureMessage: string) {
    showToast(failureMessage);
    return context.picker.saveFile(file.source, file.mimeType);
  }

  try {
    await addFilesToTray(
      context,
      chatId,
      await source.pickFiles(context.picker),
      (progress) => useImports.setState({ [chatId]: progress }),
      source.isCamera ? offerToSaveCapture : undefined,
    );
  } catch (error) {
    if (error instanceof PermissionDeniedError) {
      showPermissionToast(context, strings.attachments.cameraDenied);
    } else {
      showFailure(context, error);
    }
  } finally {
    useImports.setState({ [chatId]: undefined });
  }
}

export function showAttachMenu(context: AppContext, chatId: string): void {
  const actions = FILE_SOURCES.map((source) => ({
    icon: source.icon,
    label: source.label,
    onPress: () => void attachFiles(context, chatId, source),
  }));
  showMenu(strings.attachments.attach, actions);
}
