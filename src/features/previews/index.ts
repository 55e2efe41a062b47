export { createPreviewQuery } from './linkPreview';
