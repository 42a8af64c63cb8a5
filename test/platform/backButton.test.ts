import { DeviceEventEmitter } from 'react-native';
import { createMemoryBackButton } from '../../dev/services/createMemoryBackButton';
import { createNativeBackButton } from '../../src/platform/native/createNativeBackButton';

// Jest resolves React Native for iOS, where BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

function createAndroidBackButton() {
  return { ...createNativeBackButton(), dispatchPress: () => DeviceEventEmitter.emit('hardwareBackPress') };
}

describe.each([
  ['the native Back button', createAndroidBackButton],
  ['the memory Back button', createMemoryBackButton],
])('%s', (_name, createBackButton) => {
  function addTwoListeners() {
    const backButton = createBackButton();
    const calledListeners: string[] = [];
    backButton.addListener(() => calledListeners.push('older'));
    const removeNewerListener = backButton.addListener(() => calledListeners.push('newer'));
    return { backButton, calledListeners, removeNewerListener };
  }

  it('calls only the newest listener', () => {
    const { backButton, calledListeners } = addTwoListeners();

    backButton.dispatchPress();

    expect(calledListeners).toEqual(['newer']);
  });

  it('calls the previous listener after the newest is removed', () => {
    const { backButton, calledListeners, removeNewerListener } = addTwoListeners();

    removeNewerListener();
    backButton.dispatchPress();

    expect(calledListeners).toEqual(['older']);
  });
});
