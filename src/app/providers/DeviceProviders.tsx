import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { getMessages } from '../../i18n/getMessages';
import { MessagesContext } from '../../i18n/useMessages';
import type { PlatformServices } from '../../platform/services';
import { ReducedMotionContext } from '../../shared/hooks/useReducedMotion';
import { colors } from '../../shared/theme/tokens';
import { DoubleTapGuard } from '../../shared/ui/DoubleTapGuard';
import { createQueryClient } from './createQueryClient';

function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

/** The providers that work without the database, so that the startup and crash screens can use them. */
export function DeviceProviders({
  services,
  children,
}: PropsWithChildren<{ services: PlatformServices }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [deviceMessages] = useState(() => getMessages('system', services.getDeviceLocale()));
  const isMotionReduced = useSystemReducedMotion();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ReducedMotionContext value={isMotionReduced}>
            <MessagesContext value={deviceMessages}>
              <DoubleTapGuard>{children}</DoubleTapGuard>
            </MessagesContext>
          </ReducedMotionContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
