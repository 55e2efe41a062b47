export { showAttachMenu, useIsImporting } from './attachMenu';
export { openAttachment, shareContent } from './shareActions';
export { Thumbnail } from './Thumbnail';
export { Tray, useTray } from './Tray';
