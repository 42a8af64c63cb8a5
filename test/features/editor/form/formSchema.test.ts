import { createFormSchema } from '../../../../src/features/editor/form/formSchema';
import { en } from '../../../../src/i18n/en';
import { buildDraftContent } from '../../../fakes/buildDraftContent';

it.each([
  ['The title has 121 characters. The limit is 120.', 'title', '😀'.repeat(121)],
  ['The code has only spaces and line breaks.', 'code', ' \t\n'],
  ['The text has a NUL character, which can’t be stored.', 'code', 'a\0b'],
  ['A snippet can have up to 20 tags.', 'pendingTag', [...'abcdefghijklmnopqrstu'].join()],
])('reports "%s" on the field %s', (message, fieldName, text) => {
  const { error } = createFormSchema(en).safeParse(buildDraftContent({ [fieldName]: text }));

  expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
});
