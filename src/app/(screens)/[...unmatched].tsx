import { useFocusEffect } from 'expo-router';

import { goHome } from '@/navigation/navigate';

/** Every other link leads home, such as `divan://now-playing` from a notification or widget. */
export default function UnmatchedRoute() {
  useFocusEffect(goHome);
  return null;
}
