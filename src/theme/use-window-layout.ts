import { useWindowDimensions } from 'react-native';

import { getWindowLayout, type WindowLayout } from './window-layout';

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return getWindowLayout(width, height);
}
