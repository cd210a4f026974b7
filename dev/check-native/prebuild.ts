import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runTool } from './project';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src'];

/** Works in a copy, because prebuild edits package.json and a developer may have android/ or ios/. */
export function prebuildInto(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--no-install'], outputDirectory);
}
