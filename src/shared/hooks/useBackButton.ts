import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Intercepts Android Back while `isEnabled`. The caller that was enabled last receives the press. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useServices();
  // Subscribing again for a new `onPress` would move this listener ahead of newer ones.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => (isEnabled ? backButton.addListener(() => handlePress()) : undefined), [backButton, isEnabled]);
}
