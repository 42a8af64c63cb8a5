import { ValidationError } from '../domain/validationProblem';
import { formatProblem } from './formatProblem';
import type { Messages } from './messages';

/** Returns the user's message for an error from a repository write. */
export function formatWriteError(error: Error, messages: Messages): string {
  return error instanceof ValidationError
    ? formatProblem(messages.validation, error.problem)
    : messages.common.writeFailed;
}
