import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseAudiogramCsv, type Listener } from './audiogramCsv';
import { evaluateListener, getBandError } from './simulatedListener';

const USAGE = 'Usage: npm run -s evaluate:hearing -- [--summary] FILE.csv';
const SUMMARY_FLAG = '--summary';

function exitWithError(message: string, exitCode: number): never {
  console.error(message);
  process.exit(exitCode);
}

function readListeners(filePath: string): Listener[] {
  // npm runs a script in the project root, and INIT_CWD is where the command was typed.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', filePath);
  try {
    return parseAudiogramCsv(readFileSync(absolutePath, 'utf8'));
  } catch (error) {
    return exitWithError(`${filePath}: ${error instanceof Error ? error.message : error}`, 1);
  }
}

function summarizeListeners(listeners: Listener[]): Record<string, number> {
  const results = listeners.map((listener) => {
    const evaluation = evaluateListener(listener);
    const errorDb = getBandError(listener.thresholds, evaluation.calibrationBestHz);
    return { ...evaluation, errorDb };
  });
  return {
    listenerCount: results.length,
    within5DbCount: results.filter(({ errorDb }) => errorDb <= 5).length,
    noBandCount: results.filter(({ calibrationBestHz }) => calibrationBestHz === null).length,
    maxPresentationCount: results.reduce(
      (max, result) => Math.max(max, result.presentationCount),
      0,
    ),
  };
}

const commandArguments = process.argv.slice(2);
const [filePath, ...extraArguments] = commandArguments.filter((value) => value !== SUMMARY_FLAG);
if (filePath === undefined || filePath.startsWith('-') || extraArguments.length > 0) {
  exitWithError(USAGE, 2);
}

const listeners = readListeners(filePath);
const records = commandArguments.includes(SUMMARY_FLAG)
  ? [summarizeListeners(listeners)]
  : listeners.map(evaluateListener);
console.log(records.map((record) => JSON.stringify(record)).join('\n'));
