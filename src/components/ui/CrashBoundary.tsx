import { Component, type PropsWithChildren } from 'react';
import { ErrorState } from './ErrorState';

type CrashBoundaryProps = PropsWithChildren<{
  onError: (error: unknown) => void;
}>;

/** Confines a rendering error to one screen. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <ErrorState onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
