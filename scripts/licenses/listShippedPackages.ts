import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export interface InstalledPackage {
  name: string;
  license: string;
  directory: string;
}

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

/** Dependencies that run only at build time, in a development build or in a browser. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\//,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^expo-(build-properties|dev-client|modules-autolinking)$/,
  /^(hermes-compiler|metro-source-map|react-devtools-core|react-refresh)$/,
  /^(commander|convert-source-map|tinyglobby|type-fest|ws|xml2js|yargs)$/,
  /^@radix-ui\/react-tabs$|^(@egjs\/hammerjs|fontfaceobserver|react-dom|react-native-web|vaul)$/,
  // Only react-native-svg/css imports these, and the app does not import it.
  /^css-(select|tree)$/,
];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, startDirectory: string): string {
  const directory = join(startDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  const parentDirectory = dirname(startDirectory);
  if (parentDirectory === startDirectory) throw new Error(`Package "${name}" is not installed`);
  return findPackageDirectory(name, parentDirectory);
}

/** The project's production dependencies and theirs, once per name, in alphabetical order. */
export function listShippedPackages(projectDirectory: string): InstalledPackage[] {
  const packagesByName = new Map<string, InstalledPackage>();
  // A Set's iterator also visits the directories that are added during the loop.
  const directories = new Set([projectDirectory]);
  for (const dependentDirectory of directories) {
    for (const name of Object.keys(readManifest(dependentDirectory).dependencies ?? {})) {
      if (UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = findPackageDirectory(name, dependentDirectory);
      const { license } = readManifest(directory);
      if (!license) throw new Error(`Package "${name}" declares no license`);
      directories.add(directory);
      if (!packagesByName.has(name)) packagesByName.set(name, { name, license, directory });
    }
  }
  return [...packagesByName.values()].sort((left, right) => (left.name < right.name ? -1 : 1));
}
