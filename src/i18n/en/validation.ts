import type { ValidationParamsByCode } from '../../domain/validationProblem';
import { formatNumber } from '../formatNumber';
import type { ProblemMessages } from '../formatProblem';

function formatLengthError(subject: string, { count, limit }: { count: number; limit: number }): string {
  return `${subject} has ${formatNumber(count)} characters. The limit is ${formatNumber(limit)}.`;
}

export const validation: ProblemMessages<ValidationParamsByCode> = {
  titleEmpty: () => 'The title is missing.',
  titleTooLong: params => formatLengthError('The title', params),
  codeEmpty: () => 'The code is empty.',
  codeWhitespaceOnly: () => 'The code has only spaces and line breaks.',
  codeTooLong: params => formatLengthError('The code', params),
  descriptionTooLong: params => formatLengthError('The description', params),
  nulCharacter: () => 'The text has a NUL character, which can’t be stored.',
  tagInvalid: () => 'Use letters, digits and - _ + # . only.',
  tagTooLong: params => formatLengthError('The tag', params),
  tooManyTags: ({ limit }) => `A snippet can have up to ${limit} tags.`,
  nameEmpty: () => 'The name is missing.',
  nameTooLong: params => formatLengthError('The name', params),
  nameTaken: ({ name }) => `“${name}” already exists.`,
};
