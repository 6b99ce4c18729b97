import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashScreen } from '@/screens/CrashScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

/** Replaces a crashed interface. The runtime lives outside React, so an alert keeps sending. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
