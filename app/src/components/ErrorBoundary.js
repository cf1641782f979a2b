import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportCrash } from '../device/crashReports';
import { colors } from '../theme';
import { EmptyState } from './EmptyState';

/** Keeps a crash to the screen it happened on. `onLeave` adds a way back from that screen. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    const { children, onLeave } = this.props;
    if (!this.state.crashed) return children;
    const retry = { label: 'Try again', onPress: () => this.setState({ crashed: false }) };
    return (
      <View style={styles.page}>
        <EmptyState
          icon="error-outline"
          title="Something went wrong"
          message="Everything you saved is safe."
          actions={onLeave ? [retry, { label: 'Go back', onPress: onLeave }] : [retry]}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
