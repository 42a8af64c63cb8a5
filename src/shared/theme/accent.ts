import { createContext, useContext } from 'react';
import { type AccentColor, DEFAULT_SETTINGS } from '../../domain/settings';
import { colors } from './tokens';

const TINT_OPACITY = 0.16;
const HEX_CHANNEL_OFFSETS = [1, 3, 5];

interface Accent {
  color: string;
  /** An opaque background for text in `color`. */
  tint: string;
}

export function createAccent(color: AccentColor): Accent {
  const tintChannels = HEX_CHANNEL_OFFSETS.map(offset => {
    const accentChannel = parseInt(color.slice(offset, offset + 2), 16);
    const backgroundChannel = parseInt(colors.background.slice(offset, offset + 2), 16);
    const tintChannel = Math.round(accentChannel * TINT_OPACITY + backgroundChannel * (1 - TINT_OPACITY));
    return tintChannel.toString(16).padStart(2, '0');
  });
  return { color, tint: `#${tintChannels.join('')}` };
}

export const AccentContext = createContext(createAccent(DEFAULT_SETTINGS.accentColor));

export function useAccent(): Accent {
  return useContext(AccentContext);
}
