import type { UncaughtErrorListener } from '../../shared/ports';

export function setUncaughtErrorListener(listener: UncaughtErrorListener): void {
  const platformHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
    try {
      listener(error, isFatal);
    } finally {
      platformHandler(error, isFatal);
    }
  });
}
