import { buildFullLog, buildLargeSample } from '@/dev/sample/largeSample';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import { startSimulatedApp } from '@/dev/simulatedApp';

test.each([
  ['typical', TYPICAL_SAMPLE],
  ['long-names', LONG_NAMES_SAMPLE],
  ['large', buildLargeSample()],
])('the settings of the %s sample survive a restart', async (_name, sample) => {
  const app = await startSimulatedApp(sample);

  await app.restartProcess();

  expect(app.getState().settings).toEqual(sample.settings);
});

test('the full log holds 10,000 valid entries', async () => {
  const app = await startSimulatedApp({ logEntries: buildFullLog() });

  const entries = await app.readLog();

  expect(entries.filter(({ type }) => type === 'alert')).toHaveLength(10000);
});
