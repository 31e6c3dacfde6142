import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runScenario } from '@/dev/replay/runScenario';
import { parseScenarios } from '@/dev/replay/scenario';

const fileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.json'));

describe.each(fileNames)('%s', (fileName) => {
  const scenarios = parseScenarios(readFileSync(path.join(__dirname, fileName), 'utf8'));

  test.each(scenarios.map((scenario) => [scenario.name, scenario]))(
    '%s',
    async (_name, scenario) => {
      expect(await runScenario(scenario)).toMatchObject(scenario.expected);
    },
  );
});
