import { buildListEntries } from '../../../src/features/snippets/components/list/buildListEntries';

describe('buildListEntries', () => {
  it('starts each section with a heading that holds its count', () => {
    expect(buildListEntries({ totalCount: 9, pinnedCount: 1 }, 2)).toEqual([
      { type: 'heading', snippetIndex: 0, isPinned: true, snippetCount: 1 },
      { type: 'snippet', snippetIndex: 0 },
      { type: 'heading', snippetIndex: 1, isPinned: false, snippetCount: 8 },
      { type: 'snippet', snippetIndex: 1 },
    ]);
  });

  it.each([0, 1])('omits the heading of the empty section when pinnedCount is %i of 1', pinnedCount => {
    const entries = buildListEntries({ totalCount: 1, pinnedCount }, 40);

    expect(entries.map(entry => entry.type)).toEqual(['heading', 'snippet']);
  });
});
