// Catches a screen that failed to draw, reports it, and offers to open the app again. A `quiet`
// one is for a part that its screen can do without.
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppButton from './AppButton.js';
import EmptyState from './EmptyState.js';

export default class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    this.props.errors?.report('screen', error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    if (this.props.quiet) return null;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="warning"
          tone="behind"
          title="Something went wrong"
          message="Your training and your drafts are safe on this device."
        >
          <AppButton label="Reopen Sledline" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, padding: Spacing.gutter } });
