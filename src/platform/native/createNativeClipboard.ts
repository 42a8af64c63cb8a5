import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Clipboard } from '../services';

export function createNativeClipboard(): Clipboard {
  return {
    writeText: async text => SystemClipboard.setString(text),

    async readText() {
      const text = await SystemClipboard.getString();
      // On Android the library resolves the string "null" for a clip without text, such as an image.
      return Platform.OS === 'android' && text === 'null' ? '' : text;
    },
  };
}
