import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface Props {
  onCrash(): void;
  children: ReactNode;
}

interface State {
  crash: { error: unknown } | null;
}

/** The stores outlive a crashed screen, so Retry returns to Home with every edit kept. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  componentDidCatch(): void {
    this.props.onCrash();
  }

  render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <FailureScreen
        stage="crash"
        error={crash.error}
        onRetry={() => this.setState({ crash: null })}
      />
    );
  }
}
