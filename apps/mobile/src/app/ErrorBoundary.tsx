import { Component, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/screen/Screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          color="danger"
          title="This screen could not be shown"
          message="Everything you have saved is still on this phone."
        >
          <Button label="Back to the dashboard" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
