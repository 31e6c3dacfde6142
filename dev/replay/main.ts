import { readFile } from 'node:fs/promises';
import { expect } from 'expect';
import { runScenario } from './runScenario';
import { parseScenarios } from './scenario';

function reportFailure(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function replayFile(filePath: string): Promise<void> {
  const json = new TextDecoder().decode(await readFile(filePath));
  for (const scenario of parseScenarios(json)) {
    try {
      const actual = await runScenario(scenario);
      console.log(JSON.stringify({ name: scenario.name, actual }));
      expect(actual).toMatchObject(scenario.expected);
    } catch (error) {
      reportFailure(`${filePath}: ${scenario.name}`, error);
    }
  }
}

async function replayFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) reportFailure('Usage', 'npm run -s replay -- FILE...');
  for (const filePath of filePaths) {
    await replayFile(filePath).catch((error: unknown) => reportFailure(filePath, error));
  }
}

void replayFiles(process.argv.slice(2));
