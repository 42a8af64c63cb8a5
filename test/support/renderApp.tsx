import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/app/App';
import type { SnippetInput } from '../../src/domain/snippet';
import { TAB_ROLE } from '../../src/shared/ui/Touchable';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedSnippets } from './seedSnippets';

interface WindowSize {
  width: number;
  height: number;
  fontScale?: number;
}

export const PHONE = { width: 390, height: 844 };
export const TABLET_PORTRAIT = { width: 834, height: 1194 };
export const TABLET_LANDSCAPE = { width: 1194, height: 834 };

const FLUSH_STEP_COUNT = 6;
const FLUSH_STEP_MS = 20;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
});

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

/** The fakes for one app, and a repository on the same database for seeding and assertions. */
export async function createTestServices() {
  const services = createFakeServices();
  return { ...services, repository: await createFakeRepository(services.database) };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending queries, and the queries of the components that their results mount. */
export async function flushUpdates() {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex++) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

export async function resizeWindow(size: WindowSize) {
  const dimensions = { scale: 3, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
  await flushUpdates();
}

export async function renderApp(services: TestServices, windowSize: WindowSize = PHONE) {
  await resizeWindow(windowSize);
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

export function pressElement(element: ReturnType<typeof screen.getByRole>) {
  fireEvent.press(element, { nativeEvent: {} });
}

export async function pressControl(role: string, name: string | RegExp) {
  pressElement(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressTab(name: string | RegExp) {
  return pressControl(TAB_ROLE, name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pressBackButton({ backButton }: TestServices) {
  await act(async () => backButton.dispatchPress());
  await flushUpdates();
}
