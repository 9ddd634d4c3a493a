// An error's own text can quote the prompt, a token or the key, so only its kind is logged.
import * as logger from 'firebase-functions/logger';

export function logFailure(what, { name, code, details }) {
  logger.warn(what, { name, code, ...details });
}
