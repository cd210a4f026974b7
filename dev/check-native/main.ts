import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  checkApplication,
  checkPermissions,
  checkService,
  checkStringResources,
  checkWidgetImageProvider,
  checkWidgets,
} from './android-project';
import { checkAutolinking, checkModuleInterfaces } from './autolinking';
import { checkBundles } from './bundles';
import { checkIosProject } from './ios-project';
import { checkAndroidLanguages, checkIosLanguages } from './languages';
import { prebuildInto } from './prebuild';

/** In order: the checks after `prebuildInto` read what it writes to `workDirectory`. */
const CHECKS: Record<string, (workDirectory: string) => void | Promise<void>> = {
  'Autolinking finds the local modules': checkAutolinking,
  'Kotlin and TypeScript use the same names': checkModuleInterfaces,
  'Prebuild generates both projects': prebuildInto,
  'Android has the required permissions and no other': checkPermissions,
  'Android has no backup and no Firebase configuration': checkApplication,
  'Android has the foreground service': checkService,
  'Android has the widgets, for the lock screen too': checkWidgets,
  'Android serves widget images to widget hosts only': checkWidgetImageProvider,
  'Android has every string that it refers to': checkStringResources,
  'Android has the widget texts in every language': checkAndroidLanguages,
  'iOS has the permission text in every language': checkIosLanguages,
  'iOS has the local network keys and no entitlement': checkIosProject,
  'The bundles hold the real adapters and no dev tooling': (workDirectory) =>
    checkBundles(path.join(workDirectory, 'dist')),
};

async function runChecks() {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'divan-check-native-'));
  for (const [title, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck(workDirectory);
      console.log(`ok    ${title}`);
    } catch (error) {
      console.error(`FAIL  ${title}\n${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
  rmSync(workDirectory, { recursive: true });
}

void runChecks();
