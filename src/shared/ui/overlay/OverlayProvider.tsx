import { createContext, type PropsWithChildren, type ReactElement, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Layer } from '../Layer';
import { ToastOutlet } from '../toast/ToastOutlet';
import { OverlayLayer } from './OverlayLayer';

interface OverlayEntry {
  id: number;
  element: ReactElement;
  isOpen: boolean;
}

interface OverlayHandle {
  /** Renders `element` in place of the previous one, which is how an overlay receives new props. */
  update(element: ReactElement): void;
  close(): void;
}

type ShowOverlay = (element: ReactElement) => OverlayHandle;

const OverlayContext = createContext<ShowOverlay | null>(null);

/**
 * Returns the function that shows a sheet or dialog above every screen. The element is rendered outside the
 * navigator, so it cannot call navigation hooks, and it keeps the props that it was created with.
 */
export function useOverlay(): ShowOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

// Overlays are views in the tree rather than Modals: on iOS, a share sheet or document picker that opens while a
// Modal closes never appears, and its promise never settles.
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const nextId = useRef(0);

  const updateEntry = useCallback((id: number, changes: Partial<OverlayEntry>) => {
    setEntries(current => current.map(entry => (entry.id === id ? { ...entry, ...changes } : entry)));
  }, []);

  const showOverlay = useCallback<ShowOverlay>(
    element => {
      const id = nextId.current++;
      Keyboard.dismiss();
      setEntries(current => [...current, { id, element, isOpen: true }]);
      return {
        update: newElement => updateEntry(id, { element: newElement }),
        close: () => updateEntry(id, { isOpen: false }),
      };
    },
    [updateEntry],
  );

  const topEntry = entries.filter(entry => entry.isOpen).at(-1);

  return (
    <OverlayContext value={showOverlay}>
      <Layer isActive={topEntry === undefined} style={styles.screens}>
        {children}
      </Layer>
      {entries.map(entry => (
        <OverlayLayer
          key={entry.id}
          isOpen={entry.isOpen}
          isTopmost={entry === topEntry}
          onClose={() => updateEntry(entry.id, { isOpen: false })}
          onExited={() => setEntries(current => current.filter(({ id }) => id !== entry.id))}
        >
          {entry.element}
        </OverlayLayer>
      ))}
      <ToastOutlet edge={topEntry ? 'top' : 'bottom'} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
