import type { ReactElement } from 'react';
import { Action, Group, Row } from '@/dev/panel/controls';
import type { PreviewApp } from '@/dev/preview/previewWindow';
import { buildBrowserFreshInstall } from '@/dev/sample/browserFreshInstall';
import { buildFullLog, buildLargeSample } from '@/dev/sample/largeSample';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';

const SAMPLES = [
  {
    title: 'A typical Monday',
    hint: 'Five apps, two contexts, quiet hours, an audiogram and a day of alerts.',
    buildOptions: () => TYPICAL_SAMPLE,
  },
  {
    title: 'Fresh install',
    hint: 'No permissions, no apps and no premium.',
    buildOptions: buildBrowserFreshInstall,
  },
  {
    title: 'Large data set',
    hint: '200 rules, 20 contexts, 1,000 apps and 10,000 log entries.',
    buildOptions: () => ({ ...buildLargeSample(), logEntries: buildFullLog() }),
  },
  {
    title: 'Long names',
    hint: 'Apps, contexts, patterns and keywords with very long names.',
    buildOptions: () => LONG_NAMES_SAMPLE,
  },
];

export function SamplesTab({ replacePhone }: Pick<PreviewApp, 'replacePhone'>): ReactElement {
  return (
    <>
      {SAMPLES.map(({ title, hint, buildOptions }) => (
        <Group key={title} title={title} hint={hint}>
          <Row>
            <Action label="Replace the phone’s data" onPress={() => replacePhone(buildOptions())} />
          </Row>
        </Group>
      ))}
    </>
  );
}
