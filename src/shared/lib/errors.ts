import { strings } from '../strings';

/** An expected failure whose message is shown to the owner verbatim. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

// Neither SQLite's driver nor the file system library exposes an error code for a full disk.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|No space left|enough space/i;

function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

export function describeError(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserFacingError) return error.message;
  return isDiskFullError(error) ? strings.errors.notEnoughStorage : fallbackMessage;
}
