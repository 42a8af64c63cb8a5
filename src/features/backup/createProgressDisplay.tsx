import type { useOverlay } from '../../shared/ui/overlay/OverlayProvider';
import { ProgressDialog } from './components/ProgressDialog';
import type { FractionListener } from './operations/progress';

type ShowOverlay = ReturnType<typeof useOverlay>;

/** The progress dialog of one operation. */
export interface ProgressDisplay {
  /** Opens or updates the dialog. It has no bar when `fraction` is undefined. */
  showDialog(title: string, fraction?: number): void;
  hideDialog(): void;
  /** Shows the dialog with an empty bar, and returns the listener that fills it. */
  startStep(title: string): FractionListener;
  /** The dialog is hidden before the system's own sheet opens, and is never shown for a file of one page. */
  createWriteListener(title: string): FractionListener;
}

export function createProgressDisplay(showOverlay: ShowOverlay): ProgressDisplay {
  let overlay: ReturnType<ShowOverlay> | null = null;

  function showDialog(title: string, fraction?: number): void {
    const dialog = <ProgressDialog title={title} fraction={fraction} />;
    if (overlay) {
      overlay.update(dialog);
    } else {
      overlay = showOverlay(dialog);
    }
  }

  function hideDialog(): void {
    overlay?.close();
    overlay = null;
  }

  return {
    showDialog,
    hideDialog,
    startStep: title => {
      showDialog(title, 0);
      return fraction => showDialog(title, fraction);
    },
    createWriteListener: title => fraction => (fraction < 1 ? showDialog(title, fraction) : hideDialog()),
  };
}
