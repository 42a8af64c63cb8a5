import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Repository } from '../data/repository';

/** Runs the deferred VACUUM of a large library when the app enters the background. */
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
