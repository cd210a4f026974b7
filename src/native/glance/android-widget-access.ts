import { type NativeModule, requireNativeModule } from 'expo';

declare class WidgetAccessModule extends NativeModule {
  grantLauncherAccess(): Promise<void>;
}

/**
 * The only access to modules/widget-access. Lets the default launcher read the widgets' images
 * until the phone restarts.
 */
export function grantLauncherAccess(): Promise<void> {
  const nativeModule = requireNativeModule<WidgetAccessModule>('DivanWidgetAccess');
  return nativeModule.grantLauncherAccess();
}
