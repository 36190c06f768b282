import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { logError } from '@/services/logError';

import { RecoveryScreen } from './RecoveryScreen';

/** Replaces `children` with the recovery screen after a render error. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    logError(error);
  }

  /** The screen that failed would fail again, so a retry starts from Today. */
  private retryFromToday = (): void => {
    router.replace('/');
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRetry={this.retryFromToday} />;
  }
}
