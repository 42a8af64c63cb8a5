import { BackHandler } from 'react-native';
import type { BackButton } from '../services';

export function createNativeBackButton(): BackButton {
  return {
    addListener(listener) {
      // BackHandler calls the newest handler first and stops at one that returns true.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
