import type { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { ProgressDialog } from '../components/ProgressDialog';
import type { FractionListener } from '../operations/progress';

type ShowOverlay = ReturnType<typeof useOverlay>;

/** The progress dialog of one operation. */
export interface ProgressDisplay {
  /** Opens or updates the dialog. It has no bar when `fraction` is undefined. */
  showDialog(title: string, fraction?: number): void;
  hideDialog(): void;
  /** Shows the dialog with an empty bar, and returns the listener that fills it. */
  startStep(title: string): FractionListener;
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

  return {
    showDialog,
    hideDialog: () => {
      overlay?.close();
      overlay = null;
    },
    startStep: title => {
      showDialog(title, 0);
      return fraction => showDialog(title, fraction);
    },
  };
}
