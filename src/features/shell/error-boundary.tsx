import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './recovery-screen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Records and sessions live outside React, so they survive a remount of `children`. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="Fairlead couldn’t show this screen. Your hosts, keys and open sessions are safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
