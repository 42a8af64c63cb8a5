import { zodResolver } from '@hookform/resolvers/zod';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { DraftContent } from '../../../domain/snippet';
import { useMessages } from '../../../i18n/useMessages';
import { createFormSchema } from '../form/formSchema';
import { CodeEditorProvider } from './code/CodeEditorProvider';

/** Holds the unsaved values. `initialValues` is read once, on mount. */
export function EditorFormProvider({
  initialValues,
  children,
}: PropsWithChildren<{ initialValues: DraftContent }>): ReactElement {
  const messages = useMessages();
  const resolver = useMemo(() => zodResolver(createFormSchema(messages)), [messages]);
  const form = useForm({ defaultValues: initialValues, resolver, shouldFocusError: false });

  return (
    <FormProvider {...form}>
      <CodeEditorProvider>{children}</CodeEditorProvider>
    </FormProvider>
  );
}
