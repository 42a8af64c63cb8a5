import type { PropsWithChildren, ReactElement } from 'react';
import type { PlatformServices } from '../../platform/services';
import { ServicesContext } from '../../shared/hooks/useServices';
import { OverlayProvider } from '../../shared/ui/overlay/OverlayProvider';
import { ToastProvider } from '../../shared/ui/toast/ToastProvider';
import { StartupScreen } from '../startup/StartupScreen';
import { useStartup } from '../startup/useStartup';
import { useBackgroundVacuum } from '../useBackgroundVacuum';
import { SettingsProviders } from './SettingsProviders';

/** Renders its children once the library is open. */
export function LibraryProviders({
  services,
  children,
}: PropsWithChildren<{ services: PlatformServices }>): ReactElement {
  const startup = useStartup(services);
  useBackgroundVacuum(startup.data?.repository);

  if (!startup.isSuccess) {
    return <StartupScreen error={startup.error} onRetry={startup.refetch} />;
  }
  return (
    <ServicesContext value={startup.data}>
      <SettingsProviders>
        <ToastProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </ToastProvider>
      </SettingsProviders>
    </ServicesContext>
  );
}
