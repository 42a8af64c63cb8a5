import { readFiles, readJson } from '../formatHelpers';
import { SAMPLE_FILES } from '../sampleFiles';

describe('SnippetsLab files', () => {
  it('joins nested folders into one collection name', () => {
    expect(readFiles('snippetslab', SAMPLE_FILES.snippetsLab).collections).toMatchObject([{ name: 'Work / Shell' }]);
  });

  it('makes no collection of Uncategorized', () => {
    const Snippets = [{ Title: 'A', Folder: 'Uncategorized', Fragments: [{ Content: 'a' }] }];
    expect(readJson('snippetslab', { Snippets })).toMatchObject({ snippets: [{ title: 'A' }], collections: [] });
  });

  it('skips a deleted snippet', () => {
    const snippets = [{ title: 'A', dateDeleted: '2024-01-01T00:00:00Z', fragments: [{ content: 'a' }] }];
    expect(readJson('snippetslab', { contents: { snippets } }).problems).toEqual([{ code: 'trashed', params: {} }]);
  });

  it('reports attachments and smart groups as omitted', () => {
    const snippets = [{ title: 'A', fragments: [{ content: 'a', attachments: ['x', 'y'] }] }];
    expect(readJson('snippetslab', { contents: { snippets, smartGroups: [{ title: 'Recent' }] } }).problems).toEqual([
      { code: 'attachmentsOmitted', params: { count: 2 } },
      { code: 'smartGroupOmitted', params: {} },
    ]);
  });
});
