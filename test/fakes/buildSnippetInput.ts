import type { SnippetInput } from '../../src/domain/snippet';

export function buildSnippetInput(overrides: Partial<SnippetInput> = {}): SnippetInput {
  return {
    title: 'Greeting',
    code: 'print("hello")',
    description: '',
    language: 'python',
    tags: [],
    categoryId: null,
    collectionIds: [],
    ...overrides,
  };
}
