import {Component, type ReactNode} from 'react';
import {commonStrings} from '../constants/strings/common';
import {ErrorState} from './ErrorState';
import {Screen} from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that threw during render with a retry screen. React logs the error. */
export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={commonStrings.crashTitle}
          message={commonStrings.crashMessage}
          onRetry={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
