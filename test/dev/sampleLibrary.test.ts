import { createSampleLibrary } from '../../dev/sample/createSampleLibrary';
import { findPlaceholders } from '../../src/domain/placeholders';
import { validateSnippet } from '../../src/domain/validation';

const { snippets } = createSampleLibrary(Date.UTC(2027, 0, 8));

it('holds only snippets that the editor would save', () => {
  expect(snippets.filter(validateSnippet)).toEqual([]);
});

it('gives each snippet a distinct id', () => {
  expect(new Set(snippets.map(snippet => snippet.id)).size).toBe(snippets.length);
});

it('gives the same ids at any time', () => {
  const laterSnippets = createSampleLibrary(Date.UTC(2030, 0, 1)).snippets;

  expect(laterSnippets.map(snippet => snippet.id)).toEqual(snippets.map(snippet => snippet.id));
});

it('has placeholders only in the snippets that are templates', () => {
  const templates = snippets.filter(snippet => findPlaceholders(snippet.code).length > 0);

  expect(templates.map(snippet => snippet.title)).toEqual([
    'SSH tunnel',
    'Who is using this port?',
    'Nginx reverse proxy',
    'Restart a deployment',
  ]);
});
