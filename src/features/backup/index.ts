export { runExport, runRestore } from './backupActions';
