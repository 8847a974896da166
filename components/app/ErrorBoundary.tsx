import { Component, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLibraryState, type App } from '@/hooks/app/useApp';

function CrashNotice({ onRestart }: { onRestart: () => void }): ReactElement {
  const saveError = useLibraryState((state) => state.saveError);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message={
          saveError === null
            ? 'Your drawings are safe. Restart Plumbleaf to carry on.'
            : `Your latest changes aren't saved yet, and restarting keeps them. ${saveError}`
        }
      >
        <Button label="Restart" icon="restart" onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  app: App;
  children: ReactNode;
}

/** Restarting mounts the screens anew and keeps the library, so even unsaved edits survive it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    const { library, services, feedback } = this.props.app;
    void library.flushPendingSaves();
    services.crashReporter.reportError(error);
    // An open dialog belongs to a screen that is gone.
    feedback.store.setState(feedback.store.getInitialState());
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
