export { PermissionWarning } from './PermissionWarning';
export { applyNotificationEvent } from './reminderCommands';
export { listReminderOverviews, type ReminderOverview } from './reminderOverviews';
export { showReminderPicker } from './ReminderPicker';
export { startReminderSync } from './reminderSync';
