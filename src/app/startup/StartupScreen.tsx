import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewerDatabaseError } from '../../data/errors';
import { useMessages } from '../../i18n/useMessages';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Logo } from '../../shared/ui/Logo';
import { Screen } from '../../shared/ui/Screen';

/** The size of the logo on the native launch screens, which this screen continues. */
const LOGO_SIZE = 96;

interface StartupScreenProps {
  /** Null while the library is opening. */
  error: Error | null;
  onRetry: () => void;
}

export function StartupScreen({ error, onRetry }: StartupScreenProps): ReactElement {
  const { common, startup } = useMessages();

  if (error === null) {
    return (
      <View accessible role="progressbar" aria-label={common.loading} style={styles.launch}>
        <Logo size={LOGO_SIZE} />
      </View>
    );
  }
  return (
    <Screen>
      <ErrorState
        title={startup.openFailedTitle}
        message={error instanceof NewerDatabaseError ? startup.newerDatabaseMessage : startup.openFailedMessage}
        onRetry={onRetry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
