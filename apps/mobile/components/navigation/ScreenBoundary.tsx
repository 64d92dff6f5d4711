import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/kit/ErrorState';

/** A screen that fails to draw says so, and leaves the header and the way back working. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (error === undefined) return this.props.children;
    return (
      <View className="px-5">
        <ErrorState error={error} onRetry={() => this.setState({ error: undefined })} />
      </View>
    );
  }
}
