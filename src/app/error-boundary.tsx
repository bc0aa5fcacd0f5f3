import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyView } from '@/components/state-views';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError(error: unknown): void;
}

/** Reports a crash and offers to mount the app again, which returns to the Path. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    hideSplashScreen();
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-page">
        <EmptyView
          pose="sad"
          title="We hit some turbulence"
          message="Something went wrong on that screen. Your progress is saved."
          action={{ label: 'Back to Runup', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
