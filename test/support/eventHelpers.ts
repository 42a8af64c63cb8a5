import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { TAB_ROLE } from '../../src/shared/ui/Touchable';
import { flushUpdates } from './clockHelpers';
import type { TestServices } from './createTestServices';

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

export async function sendEvent(label: string, eventName: string, nativeEvent = {}) {
  fireEvent(screen.getByLabelText(label), eventName, { nativeEvent });
  await flushUpdates();
}

export async function pressBackButton({ backButton }: TestServices) {
  await act(async () => backButton.dispatchPress());
  await flushUpdates();
}

export async function sendAppToBackground() {
  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background'));
  });
}
