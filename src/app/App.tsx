import type { ReactElement } from 'react';
import type { PlatformServices } from '../platform/services';
import { CrashBoundary } from './CrashBoundary';
import { StackNavigator } from './navigation/StackNavigator';
import { DeviceProviders } from './providers/DeviceProviders';
import { LibraryProviders } from './providers/LibraryProviders';

export function App({ services }: { services: PlatformServices }): ReactElement {
  return (
    <DeviceProviders services={services}>
      <CrashBoundary>
        <LibraryProviders services={services}>
          <StackNavigator />
        </LibraryProviders>
      </CrashBoundary>
    </DeviceProviders>
  );
}
