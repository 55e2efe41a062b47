export { SettingsScreen } from './SettingsScreen';
export { AboutScreen } from './AboutScreen';
