import { Component } from 'react';

/** Reports a render error to `onError` and shows `Fallback`, which receives `onRetry`. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  clearError = () => this.setState({ hasError: false });

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={this.clearError} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
