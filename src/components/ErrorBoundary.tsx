import {Component, type ReactNode} from 'react';
import {LoadError, ScreenLayout} from './ui';

interface Props {
  /** A change of this value renders `children` again, since new data may not fail. */
  resetKey?: unknown;
  onError?: () => void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Confines a render error to one screen. */
class ErrorBoundary extends Component<Props, State> {
  state = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  componentDidUpdate({resetKey}: Props, previousState: State) {
    if (previousState.hasError && resetKey !== this.props.resetKey) {
      this.clearError();
    }
  }

  clearError = () => this.setState({hasError: false});

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenLayout>
        <LoadError isOffline={false} onRetry={this.clearError} />
      </ScreenLayout>
    );
  }
}

export default ErrorBoundary;
