import { Component } from 'react';
import { Button } from '../ui/Button';
import { FullScreenMessage } from './FullScreenMessage';

export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  resetBoundary = () => {
    this.props.onReset?.();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FullScreenMessage
        title="This screen stopped working"
        message="Everything that was saved is still on this phone."
      >
        <Button label="Go back" onPress={this.resetBoundary} />
      </FullScreenMessage>
    );
  }
}
