import { Component } from 'react';
import { Button } from '../../components/Button';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { StateMessage } from '../../components/StateMessage';

/** Recovers by mounting `children` again. The store is above it, so no edit is lost. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StandaloneScreen>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your saved returns are safe."
        >
          <Button label="Back to returns" onPress={() => this.setState({ hasError: false })} />
        </StateMessage>
      </StandaloneScreen>
    );
  }
}
