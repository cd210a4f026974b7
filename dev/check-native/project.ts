import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** hermes-compiler ships no executable for Linux on Arm. */
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const TOOL_ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: 'production',
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an executable from node_modules and returns its stdout. Throws on a non-zero exit code. */
export function runTool(name: string, args: string[], cwd = PROJECT_DIRECTORY): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd,
    env: TOOL_ENVIRONMENT,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
}

export function readTextFile(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}
