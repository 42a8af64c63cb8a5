import { createContext, type ReactElement } from 'react';
import { type Animated, Keyboard, StyleSheet } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { Layer } from '../Layer';

interface CurrentOverlay {
  isTopmost: boolean;
  /** 0 when hidden and 1 when fully shown. */
  progress: Animated.Value;
  close(): void;
}

const CurrentOverlayContext = createContext<CurrentOverlay | null>(null);

/** Returns the overlay that contains the calling component. */
export function useCurrentOverlay(): CurrentOverlay {
  return useRequiredContext(CurrentOverlayContext, 'CurrentOverlayContext');
}

interface OverlayLayerProps {
  isOpen: boolean;
  isTopmost: boolean;
  onClose: () => void;
  onExited: () => void;
  children: ReactElement;
}

export function OverlayLayer({ isOpen, isTopmost, onClose, onExited, children }: OverlayLayerProps): ReactElement {
  const progress = useTransitionProgress(isOpen, onExited);

  function closeOverlay(): void {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <CurrentOverlayContext value={{ isTopmost, progress, close: closeOverlay }}>
      <Layer isActive={isTopmost} style={[StyleSheet.absoluteFill, styles.layer]}>
        {children}
      </Layer>
    </CurrentOverlayContext>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
});
