import { Component, type ReactNode } from 'react';

import { localFailure } from '@/lib/failure';

import { FailureState } from './states';

interface CrashBoundaryProps {
  onRetry: () => void;
  children: () => ReactNode;
}

/** Keeps a screen that fails to load or draw from taking the whole app with it. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly retry = (): void => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    return this.state.crashed ? (
      <FailureState failure={localFailure('app_error')} onRetry={this.retry} />
    ) : (
      this.props.children()
    );
  }
}
