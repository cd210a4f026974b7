import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Runs Expo's CLI on the dev project, without its downloads, telemetry and mDNS advertisement. */
export function spawnExpo(args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
