import {describeError} from 'network/errors';
import {logger} from 'utils/logger';

/** Resolves to whether `operation` succeeded. A failure is logged, so that the steps after it still run. */
export async function tryOperation(name: string, operation: () => Promise<unknown>): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    logger.warn(`Notification operation "${name}" failed: ${describeError(error)}`);
    return false;
  }
}
