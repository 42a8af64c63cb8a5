import { createContext, type PropsWithChildren, type ReactElement, useMemo, useRef, useState } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastEntry extends ToastContent {
  id: number;
}

interface ToastController {
  /** A toast with an action and one without are shown together, so that "Copied" never replaces a pending Undo. */
  showToast(content: ToastContent): void;
  removeToasts(predicate: (toast: ToastEntry) => boolean): void;
}

const ToastContext = createContext<ToastController | null>(null);
export const ToastEntriesContext = createContext<ToastEntry[]>([]);

export function useToast(): ToastController {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function hasAction(toast: ToastContent): boolean {
  return toast.action !== undefined;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [entries, setEntries] = useState<ToastEntry[]>([]);
  const nextId = useRef(0);

  const controller = useMemo<ToastController>(
    () => ({
      showToast: content => {
        const newEntry = { ...content, id: nextId.current++ };
        setEntries(current => [...current.filter(entry => hasAction(entry) !== hasAction(content)), newEntry]);
      },
      removeToasts: predicate => setEntries(current => current.filter(entry => !predicate(entry))),
    }),
    [],
  );

  return (
    <ToastContext value={controller}>
      <ToastEntriesContext value={entries}>{children}</ToastEntriesContext>
    </ToastContext>
  );
}
