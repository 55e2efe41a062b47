import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath: string) {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Reads tracked files only, so that installed pods and build output are left out. */
export function findTemplateNames(directory: string) {
  const templateName = /hello\s?world|hello app|org\.reactjs/i;
  const output = execFileSync('git', ['ls-files', directory], {
    cwd: resolveProjectPath('.'),
    encoding: 'utf8',
  });
  return output
    .trim()
    .split('\n')
    .filter((file) => templateName.test(file) || templateName.test(readProjectFile(file)));
}

export const fontFileNames = readdirSync(resolveProjectPath('assets/fonts'));
export const packageJson = JSON.parse(readProjectFile('package.json'));
export const appName = JSON.parse(readProjectFile('app.json')).name;
