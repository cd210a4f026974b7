import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { HAS_HERMES_COMPILER, readTextFile, runTool } from './project';

const PLATFORMS = ['android', 'ios'];

const REQUIRED_SOURCES = [
  '/src/native/native-device.ts',
  '/src/dacp/dacp-client.ts',
  '/node_modules/react-native-tcp-socket/',
  '/node_modules/react-native-zeroconf/',
];
/** The demo library, the stand-ins and the test pairings all live in these directories. */
const TOOLING_SOURCE = /^\/(dev|e2e)\/|^\/src\/.*\/__tests__\//;
/** A string literal of 16 hex digits that is not a small constant padded with zeros. */
const GUID_LITERAL = /['"`](0x)?(?!0{12})[0-9a-f]{16}['"`]/i;

const sourceMapSchema = v.object({
  sources: v.array(v.string()),
  sourcesContent: v.array(v.nullable(v.string())),
});

function readSourceMap(outputDirectory: string, platform: string) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(fileName, `${bundleDirectory} holds no source map`);
  return v.parse(sourceMapSchema, JSON.parse(readTextFile(bundleDirectory, fileName)));
}

export function checkBundles(outputDirectory: string): void {
  runTool('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);

  for (const platform of PLATFORMS) {
    const { sources, sourcesContent } = readSourceMap(outputDirectory, platform);
    for (const prefix of REQUIRED_SOURCES) {
      assert(
        sources.some((source) => source.startsWith(prefix)),
        `The ${platform} bundle lacks ${prefix}`,
      );
    }
    sources.forEach((source, index) => {
      assert(!TOOLING_SOURCE.test(source), `The ${platform} bundle holds ${source}`);
      const hasGuid = source.startsWith('/src/') && GUID_LITERAL.test(sourcesContent[index] ?? '');
      assert(!hasGuid, `${source} holds a literal that looks like a pairing GUID`);
    });
  }
}
