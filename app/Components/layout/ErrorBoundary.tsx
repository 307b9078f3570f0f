import { Component, type ReactNode } from 'react';

import { TROUBLE } from '@Constants/strings/trouble';

import Button from '../basics/Button';
import TroubleScreen from './TroubleScreen';

interface ErrorBoundaryProps {
  onGoToToday?(): void;
  children: ReactNode;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  retry = (): void => this.setState({ hasFailed: false });

  goToToday = (): void => {
    this.props.onGoToToday?.();
    this.retry();
  };

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <TroubleScreen {...TROUBLE.crashed} action={{ label: TROUBLE.tryAgain, onPress: this.retry }}>
        {this.props.onGoToToday && (
          <Button kind="link" label={TROUBLE.goToToday} onPress={this.goToToday} />
        )}
      </TroubleScreen>
    );
  }
}

export default ErrorBoundary;
