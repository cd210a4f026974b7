import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that receives the returned `onLayout`. It is 0 by 0 until measured. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function onLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0) setSize({ width, height });
  }

  return [size, onLayout] as const;
}
