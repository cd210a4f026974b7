import { type NativeModule, requireNativeModule } from 'expo';
import { PermissionsAndroid } from 'react-native';

import type { PhoneCalls } from '@/device/glance/phone-calls';

const READ_PHONE_STATE = 'android.permission.READ_PHONE_STATE';

/** Keyed by the values of `TelephonyManager.EXTRA_STATE`. */
const CALL_STATES = { IDLE: 'idle', RINGING: 'ringing', OFFHOOK: 'offHook' } as const;

declare class PhoneCallsModule extends NativeModule<{
  onStateChange(event: { state: keyof typeof CALL_STATES }): void;
}> {}

/** The only access to modules/phone-calls. */
export function createAndroidPhoneCalls(): PhoneCalls {
  const nativeModule = requireNativeModule<PhoneCallsModule>('DivanPhoneCalls');
  return {
    permission: {
      isGranted: () => PermissionsAndroid.check(READ_PHONE_STATE),
      request: async () => (await PermissionsAndroid.request(READ_PHONE_STATE)) === 'granted',
    },
    subscribe(listener) {
      const subscription = nativeModule.addListener('onStateChange', ({ state }) =>
        listener(CALL_STATES[state]),
      );
      return () => subscription.remove();
    },
  };
}
