import type { BackButton } from '../../src/platform/services';

interface MemoryBackButton extends BackButton {
  /** Calls the newest listener. Returns false when there is none, where a phone would navigate back. */
  dispatchPress(): boolean;
}

export function createMemoryBackButton(): MemoryBackButton {
  let listeners: (() => void)[] = [];

  return {
    addListener(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(otherListener => otherListener !== listener);
      };
    },

    dispatchPress() {
      const listener = listeners.at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}
