import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Toast, type ToastContent, type ToastEdge, type ToastState } from './Toast';

const CONFIRMATION_DURATION_MS = 1_800;
const ERROR_DURATION_MS = 5_000;
const ACTION_DURATION_MS = 10_000;

interface ToastController {
  /** Replaces the current toast. */
  showToast(content: ToastContent): void;
  /** Also withdraws the toast's action, such as a pending Undo. */
  hideToast(): void;
}

const ToastContext = createContext<ToastController | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function useToast(): ToastController {
  return useRequiredContext(ToastContext, 'ToastContext');
}

function getDurationMs({ action, isError }: ToastContent): number {
  if (action) {
    return ACTION_DURATION_MS;
  }
  return isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const controller = useMemo<ToastController>(
    () => ({
      showToast: newContent => {
        setContent(newContent);
        setIsVisible(true);
        AccessibilityInfo.announceForAccessibility(newContent.message);
      },
      hideToast: () => setIsVisible(false),
    }),
    [],
  );

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    const timer = setTimeout(controller.hideToast, getDurationMs(content));
    return () => clearTimeout(timer);
  }, [content, controller]);

  const toastState = content && {
    ...content,
    isVisible,
    onHide: controller.hideToast,
    // A newer toast may have replaced this one during its exit transition.
    onExited: () => setContent(current => (current === content ? null : current)),
  };

  return (
    <ToastContext value={controller}>
      <ToastStateContext value={toastState}>{children}</ToastStateContext>
    </ToastContext>
  );
}

/** Renders the current toast. At the top edge it covers no row of an open sheet. */
export function ToastOutlet({ edge }: { edge: ToastEdge }): ReactElement | null {
  const toastState = useContext(ToastStateContext);
  return toastState && <Toast {...toastState} edge={edge} />;
}
