import { render } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import type { SnippetInput } from '../../src/domain/snippet';
import { flushUpdates } from './clockHelpers';
import { createTestServices, type TestServices } from './createTestServices';
import { seedSnippets } from './seedSnippets';
import { PHONE, setWindowSize, type WindowSize } from './windowHelpers';

export async function renderApp(services: TestServices, windowSize: WindowSize = PHONE) {
  setWindowSize(windowSize);
  render(<App services={services} />);
  await flushUpdates();
}

/** Starts the app on a library of these snippets. */
export async function renderLibrary(inputs: Partial<SnippetInput>[], windowSize: WindowSize = PHONE) {
  const services = await createTestServices();
  const snippetIds = await seedSnippets(services.repository, inputs);
  await renderApp(services, windowSize);
  return { ...services, snippetIds };
}
