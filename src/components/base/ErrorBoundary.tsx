import { Component, type ComponentType, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  fallback: ComponentType<{ onRetry(): void }>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    const { fallback: Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
