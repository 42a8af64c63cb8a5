import type { NoParams, Problem } from './problem';

interface LimitParams {
  count: number;
  limit: number;
}

export interface ValidationParamsByCode {
  titleEmpty: NoParams;
  titleTooLong: LimitParams;
  codeEmpty: NoParams;
  codeWhitespaceOnly: NoParams;
  codeTooLong: LimitParams;
  descriptionTooLong: LimitParams;
  nulCharacter: NoParams;
  tagInvalid: NoParams;
  tagTooLong: LimitParams;
  tooManyTags: LimitParams;
  nameEmpty: NoParams;
  nameTooLong: LimitParams;
  nameTaken: { name: string };
}

export type ValidationProblem = Problem<ValidationParamsByCode>;

export class ValidationError extends Error {
  constructor(readonly problem: ValidationProblem) {
    super(`Validation failed with code ${problem.code} and params ${JSON.stringify(problem.params)}`);
  }
}

/** Throws `ValidationError` unless `problem` is null. */
export function assertValid(problem: ValidationProblem | null): void {
  if (problem !== null) {
    throw new ValidationError(problem);
  }
}
