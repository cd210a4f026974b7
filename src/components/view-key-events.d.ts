import type { NativeSyntheticEvent } from 'react-native';

// React Native's Flow types declare this prop, and its TypeScript types omit it.
declare module 'react-native' {
  interface ViewProps {
    onKeyDown?(event: NativeSyntheticEvent<{ key: string }>): void;
  }
}
