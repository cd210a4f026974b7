import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { DEV_PROJECT_DIRECTORY, spawnExpo } from './expo-cli';

const EXPORT_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist');

/** Builds the preview in production mode, for the browser tests and the benchmark. */
export async function exportApp(): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

export function serveExportedApp(): RequestListener {
  // Fonts are exported under a path with dot segments, and route parameters may hold dots.
  return sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true, ignores: false });
}
