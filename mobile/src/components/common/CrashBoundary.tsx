import { Component, type ComponentType, type ReactNode } from 'react';
import type { CrashReporter } from '../../services';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  Fallback: ComponentType<{ onRestart(): void }>;
  children: ReactNode;
}

/** Reports a render error and shows `Fallback`, where React would otherwise close the app. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasCrashed ? (
      <Fallback onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      children
    );
  }
}
