import { createMemoryBackButton } from '../../dev/services/createMemoryBackButton';

export function createFakeBackButton() {
  const { addListener, dispatchPress } = createMemoryBackButton();
  return { addListener: jest.fn(addListener), dispatchPress };
}
