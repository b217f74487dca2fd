import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import ErrorState from '../molecules/ErrorState.js';
import Screen from './Screen.js';

/** Catches render errors. Recovery remounts the children; the store is kept. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <View role="main" style={styles.fill}>
        <Screen>
          <ErrorState
            message="That screen stopped working. Your documents and clients are safe on this phone."
            actionLabel="Back to Chalkbill"
            onRetry={() => this.setState({ hasError: false })}
          />
        </Screen>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default ErrorBoundary;
