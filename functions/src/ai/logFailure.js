// An error's own text can quote the prompt, a token or the key, so only its kind is logged.
import * as logger from 'firebase-functions/logger';

export function logFailure(what, error) {
  const { name, code, statusCode } = error.lastError ?? error;
  logger.warn(what, error instanceof Error ? { name, code, statusCode } : {});
}
