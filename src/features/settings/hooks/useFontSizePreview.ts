import { useRef, useState } from 'react';
import { useSetting, useUpdateSettings } from '../../../shared/hooks/useSettings';

const SAVE_DELAY_MS = 300;

interface FontSizePreview {
  /** The size that is about to be saved, or else the stored one. */
  fontSize: number;
  /** Saves `fontSize` unless another call follows within `SAVE_DELAY_MS`. */
  previewFontSize(fontSize: number): void;
  saveFontSize(fontSize: number): void;
}

/** Keeps the steps of a drag local, because a change of the setting re-renders the code of every mounted screen. */
export function useFontSizePreview(): FontSizePreview {
  const storedSize = useSetting('fontSize');
  const updateSettings = useUpdateSettings();
  const [unsavedSize, setUnsavedSize] = useState<number | null>(null);
  // Unmounting does not clear the timer, so the last value is always saved.
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function saveFontSize(fontSize: number): void {
    clearTimeout(saveTimer.current);
    setUnsavedSize(fontSize);
    updateSettings({ fontSize }, { onSettled: () => setUnsavedSize(size => (size === fontSize ? null : size)) });
  }

  function previewFontSize(fontSize: number): void {
    clearTimeout(saveTimer.current);
    setUnsavedSize(fontSize);
    saveTimer.current = setTimeout(() => saveFontSize(fontSize), SAVE_DELAY_MS);
  }

  return { fontSize: unsavedSize ?? storedSize, previewFontSize, saveFontSize };
}
