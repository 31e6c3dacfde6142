import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Without it, the first start tries to download React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI with no network access, and resolves to its exit code. */
export async function runExpoCli(args: string[]): Promise<number> {
  const cli = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...process.env },
    stdio: 'inherit',
  });
  const [exitCode] = await once(cli, 'exit');
  return exitCode ?? 1;
}
