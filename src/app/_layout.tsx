import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppearanceProvider } from '@/components/shell/appearance-provider';
import { SideBarLayout } from '@/components/shell/side-bar-layout';

export default function AppLayout() {
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <SideBarLayout />
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}
