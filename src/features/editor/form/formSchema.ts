import { z } from 'zod';
import type { DraftContent, SnippetInput } from '../../../domain/snippet';
import { validateCode, validateDescription, validateTags, validateTitle } from '../../../domain/validation';
import type { ValidationProblem } from '../../../domain/validationProblem';
import { formatProblem } from '../../../i18n/formatProblem';
import type { Messages } from '../../../i18n/messages';
import { toSnippetInput } from './formValues';
import { listEnteredTags } from './tagEntry';

/** The fields that can have an error, in screen order. `pendingTag` carries the error of all tags. */
export const VALIDATED_FIELD_NAMES = ['title', 'code', 'description', 'pendingTag'] as const;

export type ValidatedFieldName = (typeof VALIDATED_FIELD_NAMES)[number];

const VALIDATORS: Record<ValidatedFieldName, (values: DraftContent) => ValidationProblem | null> = {
  title: values => validateTitle(values.title),
  code: values => validateCode(values.code),
  description: values => validateDescription(values.description),
  pendingTag: values => validateTags(listEnteredTags(values)),
};

const valuesSchema = z.object({
  title: z.string(),
  code: z.string(),
  description: z.string(),
  language: z.string(),
  isLanguageChosen: z.boolean(),
  tags: z.array(z.string()),
  pendingTag: z.string(),
  categoryId: z.string().nullable(),
  collectionIds: z.array(z.string()),
});

export function createFormSchema(messages: Messages): z.ZodType<SnippetInput, DraftContent> {
  return valuesSchema
    .superRefine((values, context) => {
      for (const name of VALIDATED_FIELD_NAMES) {
        const problem = VALIDATORS[name](values);
        if (problem) {
          context.addIssue({ code: 'custom', path: [name], message: formatProblem(messages.validation, problem) });
        }
      }
    })
    .transform(toSnippetInput);
}
