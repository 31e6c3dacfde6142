import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'modules/alert-device/android/src';
const CORE_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/beckon/alertdevice/core`;
const TEST_DIRECTORY = `${SOURCE_DIRECTORY}/test/java`;
const TEST_JAR = 'build/native-tests/tests.jar';
const DEBIAN_JUNIT_JARS = ['/usr/share/java/junit4.jar', '/usr/share/java/hamcrest-core.jar'];

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function findJunitJars(): string[] {
  const jars = process.env.JUNIT_CLASSPATH?.split(path.delimiter) ?? DEBIAN_JUNIT_JARS;
  const missingJars = jars.filter((jar) => !existsSync(jar));
  if (missingJars.length > 0) {
    exitWithError(
      `JUnit 4 was not found: ${missingJars.join(', ')}\n` +
        "Install Debian's junit4 package, or set JUNIT_CLASSPATH to the JUnit 4.13 and Hamcrest " +
        `jars, separated by "${path.delimiter}".`,
    );
  }
  return jars;
}

function listTestClasses(): string[] {
  return readdirSync(TEST_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('Test.kt'))
    .map((file) => file.slice(0, -'.kt'.length).replaceAll(path.sep, '.'))
    .sort();
}

function runCommand(command: string, commandArguments: string[], requirement: string): void {
  const { error, status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (error) {
    exitWithError(`Could not run ${command} (${error.message}). Put ${requirement} on PATH.`);
  }
  if (status !== 0) process.exit(status ?? 1);
}

const junitClasspath = findJunitJars().join(path.delimiter);
const compilerOptions = ['-Werror', '-include-runtime', '-cp', junitClasspath, '-d', TEST_JAR];
const testClasspath = [TEST_JAR, junitClasspath].join(path.delimiter);

rmSync(TEST_JAR, { force: true });
runCommand('kotlinc', [...compilerOptions, CORE_DIRECTORY, TEST_DIRECTORY], 'Kotlin 2.1 or later');
runCommand(
  'java',
  ['-cp', testClasspath, 'org.junit.runner.JUnitCore', ...listTestClasses()],
  'JDK 17 or later',
);
