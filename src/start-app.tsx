import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { LaunchGate } from '@/components/shell/launch-gate';

import type { Services } from './create-services';
import { ServicesProvider } from './services-provider';

const routes = require.context('./app', true, /\.tsx$/);

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesProvider services={services}>
        <LaunchGate ready={services.ready}>
          <ExpoRoot context={routes} />
        </LaunchGate>
      </ServicesProvider>
    );
  });
}
