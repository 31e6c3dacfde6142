import fs from 'node:fs';
import path from 'node:path';
import { ALLOWED_PERMISSIONS } from '@/scripts/manifest/allowlist';
import { findViolations } from '@/scripts/manifest/findViolations';
import { copyProject, listLibraryDirectories, mergeManifests, runPrebuild } from './androidProject';

let projectDirectory: string;
let libraryDirectories: string[];

function readAndroidFile(filePath: string) {
  return fs.readFileSync(path.join(projectDirectory, 'android', filePath), 'utf8');
}

async function listPermissions(buildType: 'debug' | 'release') {
  const declarations = await mergeManifests(projectDirectory, libraryDirectories, buildType);
  return new Set(declarations.filter(({ kind }) => kind === 'permission').map(({ name }) => name));
}

async function findViolationsWithLibrary(manifestBody: string) {
  const libraryDirectory = fs.mkdtempSync(path.join(projectDirectory, 'library-'));
  fs.mkdirSync(path.join(libraryDirectory, 'src/main'), { recursive: true });
  fs.writeFileSync(
    path.join(libraryDirectory, 'src/main/AndroidManifest.xml'),
    `<manifest xmlns:android="http://schemas.android.com/apk/res/android">${manifestBody}</manifest>`,
  );
  return findViolations(
    await mergeManifests(projectDirectory, [...libraryDirectories, libraryDirectory], 'release'),
  );
}

beforeAll(() => {
  projectDirectory = copyProject();
  runPrebuild(projectDirectory);
  libraryDirectories = listLibraryDirectories();
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the release manifest', () => {
  test('holds exactly the allowed permissions', async () => {
    expect(await listPermissions('release')).toEqual(new Set(Object.keys(ALLOWED_PERMISSIONS)));
  });

  test('has no Firebase component and exports only the allowed components', async () => {
    const declarations = await mergeManifests(projectDirectory, libraryDirectories, 'release');

    expect(findViolations(declarations)).toEqual([]);
  });

  test('has no network, camera, microphone, write, storage, overlay, badge or push permission', async () => {
    const forbiddenPattern = /INTERNET|CAMERA|RECORD_AUDIO|WRITE_|STORAGE|ALERT_WINDOW|BADGE|c2dm/i;

    expect([...(await listPermissions('release'))].join()).not.toMatch(forbiddenPattern);
  });

  test('fails the check when a library adds a permission', async () => {
    const violations = await findViolationsWithLibrary(
      '<uses-permission android:name="android.permission.READ_CONTACTS" />',
    );

    expect(violations).toEqual([
      'Permission android.permission.READ_CONTACTS is not on the allowlist.',
    ]);
  });

  test('fails the check when the removal of INTERNET is lost', async () => {
    const releaseDirectory = path.join(projectDirectory, 'android/app/src/release');
    fs.renameSync(releaseDirectory, `${releaseDirectory}-disabled`);
    const declarations = await mergeManifests(projectDirectory, libraryDirectories, 'release');
    fs.renameSync(`${releaseDirectory}-disabled`, releaseDirectory);

    expect(findViolations(declarations)).toContain(
      'Permission android.permission.INTERNET is not on the allowlist.',
    );
  });

  test.each([
    '<service android:name="com.example.Service" android:exported="true" />',
    '<receiver android:name="com.example.Receiver"><intent-filter /></receiver>',
    '<service android:name="com.google.firebase.sessions.Service" />',
  ])('fails the check when a library adds %s', async (component) => {
    expect(await findViolationsWithLibrary(`<application>${component}</application>`)).toHaveLength(
      1,
    );
  });
});

describe('a debug build', () => {
  test('keeps INTERNET, to reach Metro', async () => {
    expect(await listPermissions('debug')).toContain('android.permission.INTERNET');
  });

  test("allows Metro's cleartext traffic", () => {
    expect(readAndroidFile('app/src/debug/AndroidManifest.xml')).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });
});

describe('backup', () => {
  test.each([
    'android:allowBackup="false"',
    'android:fullBackupContent="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('is turned off by %s', (attribute) => {
    expect(readAndroidFile('app/src/main/AndroidManifest.xml')).toContain(attribute);
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', (tag) => {
    const [, section = ''] = readAndroidFile(
      'app/src/main/res/xml/data_extraction_rules.xml',
    ).split(tag);

    const domains = [...section.matchAll(/<exclude domain="(\w+)"/g)].map(([, domain]) => domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('the Gradle project', () => {
  test.each([
    'android.minSdkVersion=26',
    'android.targetSdkVersion=36',
    'AsyncStorage_db_size_in_MB=50',
  ])('sets %s', (property) => {
    expect(readAndroidFile('gradle.properties').split('\n')).toContain(property);
  });

  test('signs only the debug build type with the debug key', () => {
    const signingPattern = /(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g;

    const matches = [...readAndroidFile('app/build.gradle').matchAll(signingPattern)];

    expect(Object.fromEntries(matches.map(([, buildType, key]) => [buildType, key]))).toEqual({
      debug: 'debug',
      release: 'release',
    });
  });

  test('reads the release keystore from the environment', () => {
    expect(readAndroidFile('app/build.gradle')).toContain("System.getenv('BECKON_KEYSTORE_PATH')");
  });

  test("exempts a removed Firebase component from Android lint's class checks", () => {
    expect(readAndroidFile('app/src/main/AndroidManifest.xml')).toMatch(
      /ExpoFirebaseMessagingService"[^>]*tools:ignore="Instantiatable,MissingClass"/,
    );
  });

  test('gains no duplicate entry from a second prebuild', () => {
    const filePaths = ['app/build.gradle', 'app/src/main/AndroidManifest.xml'];
    const countLines = () =>
      filePaths.map((filePath) => readAndroidFile(filePath).split('\n').length);
    const expectedLineCounts = countLines();

    runPrebuild(projectDirectory, '--no-clean');

    expect(countLines()).toEqual(expectedLineCounts);
  });
});
