import { NativeModule, requireNativeModule } from 'expo';

/** Builds a mock on Expo's own event emitter. The test file must mock `requireNativeModule`. */
export function mockLocalModule(name, methodNames = []) {
  const nativeModule = new NativeModule();
  for (const methodName of methodNames) nativeModule[methodName] = jest.fn(async () => {});
  requireNativeModule.mockImplementation((requestedName) => requestedName === name && nativeModule);
  return nativeModule;
}
