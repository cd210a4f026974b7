import assert from 'node:assert/strict';

import { readTextFile } from './project';

export function checkIosProject(prebuildDirectory: string): void {
  const infoPlist = readTextFile(prebuildDirectory, 'ios/Divan/Info.plist');
  assert.match(infoPlist, /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>Divan /);
  assert.match(infoPlist, /<string>_touch-able\._tcp<\/string>/);
  assert.match(infoPlist, /<string>_touch-remote\._tcp<\/string>/);
  assert.match(infoPlist, /<string>_divan-check\._tcp<\/string>/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);

  const entitlements = readTextFile(prebuildDirectory, 'ios/Divan/Divan.entitlements');
  assert.doesNotMatch(entitlements, /<key>/);
}
