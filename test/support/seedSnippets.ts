import type { Repository } from '../../src/data/repository';
import type { SnippetInput } from '../../src/domain/snippet';
import { buildSnippetInput } from '../fakes/buildSnippetInput';

/** Creates the snippets one second apart on the fake clock, so the last is the most recent. Resolves their ids. */
export async function seedSnippets(repository: Repository, inputs: Partial<SnippetInput>[]) {
  const snippetIds: string[] = [];
  for (const input of inputs) {
    snippetIds.push(await repository.snippets.createSnippet(buildSnippetInput(input)));
    jest.setSystemTime(Date.now() + 1_000);
  }
  return snippetIds;
}
