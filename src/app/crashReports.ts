import { usePreferences } from '../entities/preferences';
import type { CrashReporter } from '../shared/ports';

/** Drops the message, which can quote a note and can span lines that look like frames. */
function listStackFrames(error: Error): string[] {
  const messageLineCount = error.message.split('\n').length;
  return (error.stack ?? '')
    .split('\n')
    .slice(messageLineCount)
    .map((line) => line.trim())
    .filter((line) => /^at .*:\d+\)?$/.test(line));
}

export function reportCrash(
  reporter: CrashReporter | undefined,
  error: unknown,
  isFatal: boolean,
): void {
  if (!usePreferences.getState().crashReports) return;
  const isError = error instanceof Error;
  reporter?.report({
    errorName: isError ? error.name : typeof error,
    stackFrames: isError ? listStackFrames(error) : [],
    isFatal,
  });
}
