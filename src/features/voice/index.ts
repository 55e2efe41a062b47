export { AudioRow } from './AudioRow';
export { flushVoiceOutbox } from './outbox';
export { stopPlayback } from './playback';
export { RecordButton } from './RecordButton';
export { RecordingStatus } from './RecordingStatus';
export { useRecording } from './useRecording';
