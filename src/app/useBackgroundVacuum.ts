import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Repository } from '../data/repository';

/** Erases the last traces of deleted text from a large library while the user is not waiting for it. */
export function useBackgroundVacuum(repository: Repository | undefined): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        repository?.library.runPendingVacuum().catch(error => console.warn('library.runPendingVacuum failed', error));
      }
    });
    return () => subscription.remove();
  }, [repository]);
}
