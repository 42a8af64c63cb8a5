import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useMessages } from '../i18n/useMessages';
import { ErrorState } from '../shared/ui/ErrorState';
import { Screen } from '../shared/ui/Screen';

interface CrashBoundaryState {
  hasError: boolean;
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { startup } = useMessages();
  return (
    <Screen>
      <ErrorState title={startup.crashTitle} message={startup.crashMessage} onRetry={onRetry} />
    </Screen>
  );
}

/** Replaces its children with an error screen when one of them throws during a render. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  state: CrashBoundaryState = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
