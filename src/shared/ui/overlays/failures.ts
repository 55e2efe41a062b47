import type { AppContext } from '../../context';
import { describeError, UserFacingError } from '../../lib';
import { strings } from '../../strings';
import { showToast } from './Toast';

type ErrorLogger = Pick<AppContext, 'logError'>;

export function showFailure(
  logger: ErrorLogger,
  error: unknown,
  fallbackMessage: string = strings.errors.actionFailed,
): void {
  if (!(error instanceof UserFacingError)) logger.logError(error);
  showToast(describeError(error, fallbackMessage));
}

/** For event handlers: tells the owner if `action` rejects. */
export function runAction(
  logger: ErrorLogger,
  action: Promise<unknown>,
  fallbackMessage?: string,
): void {
  action.catch((error: unknown) => showFailure(logger, error, fallbackMessage));
}

export function showPermissionToast(context: AppContext, message: string): void {
  showToast(message, {
    label: strings.common.openSettings,
    onPress: () => runAction(context, context.system.openAppSettings()),
  });
}
