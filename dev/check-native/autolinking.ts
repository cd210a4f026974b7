import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { PROJECT_DIRECTORY, readTextFile, runTool } from './project';

const expoModulesSchema = v.object({
  modules: v.array(
    v.object({
      projects: v.optional(
        v.array(
          v.object({
            name: v.string(),
            sourceDir: v.string(),
            modules: v.array(v.object({ classifier: v.string() })),
            packages: v.array(v.string()),
          }),
        ),
        [],
      ),
    }),
  ),
});

const reactNativeConfigSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({ platforms: v.object({ android: v.nullish(v.object({ sourceDir: v.string() })) }) }),
  ),
});

/** Each local module's classes that autolinking must register, the `Module` subclass first. */
const LOCAL_MODULES = {
  'media-controls': ['app.divan.mediacontrols.MediaControlsModule'],
  'phone-calls': ['app.divan.phonecalls.PhoneCallsModule'],
  'volume-keys': [
    'app.divan.volumekeys.VolumeKeysModule',
    'app.divan.volumekeys.VolumeKeysPackage',
  ],
  'widget-access': ['app.divan.widgetaccess.WidgetAccessModule'],
} as const;

function runAutolinking(command: string): unknown {
  return JSON.parse(runTool('expo-modules-autolinking', [command, '-p', 'android', '--json']));
}

function resolveExpoProjects() {
  const { modules } = v.parse(expoModulesSchema, runAutolinking('resolve'));
  return modules.flatMap(({ projects }) => projects);
}

export function getKotlinPath(moduleName: string, className: string): string {
  const sourceDirectory = path.join(
    PROJECT_DIRECTORY,
    'modules',
    moduleName,
    'android/src/main/java',
  );
  return path.join(sourceDirectory, `${className.replaceAll('.', '/')}.kt`);
}

/** The release manifest of every linked module and library. */
export function findLinkedManifests(): string[] {
  const { dependencies } = v.parse(reactNativeConfigSchema, runAutolinking('react-native-config'));
  const libraries = Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []);
  return [...resolveExpoProjects(), ...libraries]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

export function checkAutolinking(): void {
  const projects = resolveExpoProjects();
  for (const [name, expectedClasses] of Object.entries(LOCAL_MODULES)) {
    const project = projects.find((candidate) => candidate.name === name);
    assert(project, `Autolinking did not find modules/${name}`);
    const classes = [...project.modules.map(({ classifier }) => classifier), ...project.packages];
    assert.deepEqual(classes, expectedClasses);
  }
}

/** No compiler sees both sides, so this compares the module, function and event names as text. */
export function checkModuleInterfaces(): void {
  for (const [name, [moduleClass]] of Object.entries(LOCAL_MODULES)) {
    const kotlin = readTextFile(getKotlinPath(name, moduleClass));
    const adapter = readTextFile(PROJECT_DIRECTORY, `src/native/glance/android-${name}.ts`);
    const exportedNames = findCaptures(kotlin, /(?:Name\(|Function(?:<\w+>)?\(|_EVENT = )"(\w+)"/g);
    const usedNames = findCaptures(
      adapter,
      /(?:requireNativeModule<\w+>\('|nativeModule\.addListener\('|nativeModule\.)(\w+)/g,
    );
    assert.deepEqual(usedNames, exportedNames);
  }
}

function findCaptures(text: string, pattern: RegExp) {
  return new Set([...text.matchAll(pattern)].map(([, capture]) => capture));
}
