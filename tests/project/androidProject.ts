import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import appConfig from '@/app.json';
import { readManifest, type Declaration } from '@/scripts/manifest/readManifest';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

type BuildType = 'debug' | 'release';

function runCli(scriptPath: string, args: string[], cwd: string) {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules', scriptPath), ...args],
    {
      cwd,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Copies what the prebuild reads to a temporary directory, which the caller deletes. */
export function copyProject() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'beckon-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  return projectDirectory;
}

export function runPrebuild(projectDirectory: string, ...options: string[]) {
  runCli(
    'expo/bin/cli',
    ['prebuild', '--platform', 'android', '--no-install', ...options],
    projectDirectory,
  );
}

function runAutolinking(command: string) {
  return JSON.parse(
    runCli('expo/bin/autolinking', [command, '--platform', 'android', '--json'], PROJECT_ROOT),
  );
}

/** The Gradle project directory of React Native and of every autolinked library and module. */
export function listLibraryDirectories(): string[] {
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking('resolve').modules;
  const nativeLibraries: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking('react-native-config').dependencies,
  );
  return [
    path.join(PROJECT_ROOT, 'node_modules/react-native/ReactAndroid'),
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...nativeLibraries.map(({ platforms }) => platforms.android.sourceDir),
  ];
}

function readNamespace(libraryDirectory: string) {
  const buildScript = fs
    .readdirSync(libraryDirectory)
    .filter((fileName) => fileName.startsWith('build.gradle'))
    .map((fileName) => fs.readFileSync(path.join(libraryDirectory, fileName), 'utf8'))
    .join('\n');
  return /namespace[ =]+["']([\w.]+)["']/.exec(buildScript)?.[1] ?? '';
}

async function readSourceSets(gradleDirectory: string, namespace: string, buildType: BuildType) {
  const manifestPaths = [buildType, 'main']
    .map((sourceSet) => path.join(gradleDirectory, 'src', sourceSet, 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) => readManifest(manifestPath, namespace)),
  );
  return manifests.flat();
}

/** Models Gradle's manifest merger: a removal marker drops the declarations of lower priority. */
export async function mergeManifests(
  projectDirectory: string,
  libraryDirectories: string[],
  buildType: BuildType,
): Promise<Declaration[]> {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const manifestsByPriority = await Promise.all([
    readSourceSets(appDirectory, appConfig.expo.android.package, buildType),
    ...libraryDirectories.map((directory) =>
      readSourceSets(directory, readNamespace(directory), buildType),
    ),
    readManifest(path.join(__dirname, 'mavenManifest.xml'), ''),
  ]);
  const removedNames = new Set<string>();
  return manifestsByPriority.flat().filter(({ name, isRemovalMarker }) => {
    if (isRemovalMarker) removedNames.add(name);
    return !removedNames.has(name);
  });
}
