import type { Preview } from '@/dev/browser/openPreview';
import { buildSettings } from '@/dev/buildSettings';
import { INCOMING_CALL } from '@/dev/sample/notifications';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';
import { typeWithKeyboard } from '@/dev/screenshots/typeWithKeyboard';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import { createHearingProfile } from '@/lib/hearing/bestBand';
import {
  EARS,
  TEST_FREQUENCIES_HZ,
  type Ear,
  type HearingProfile,
  type Threshold,
} from '@/lib/hearing/schema';

const LEAD_IN_MS = 500;

type Levels = Threshold['dbHL'][];

function buildOptions(
  source: HearingProfile['source'],
  right: Levels,
  left: Levels = right,
): SimulatedAppOptions {
  const levels: Record<Ear, Levels> = { right, left };
  const thresholds = EARS.flatMap((ear) =>
    TEST_FREQUENCIES_HZ.map((hz, index) => ({ ear, hz, dbHL: levels[ear][index] ?? 'noResponse' })),
  );
  const createdAt = Date.parse('2027-02-12T10:00:00Z');
  const hearingProfile = createHearingProfile({ id: 'profile', source, thresholds, createdAt });
  return {
    settings: buildSettings({
      hearingProfile,
      apps: [{ packageName: 'org.example.chat', channels: ['sound'] }],
    }),
  };
}

const SLOPING_AUDIOGRAM = buildOptions('audiogram', [30, 45, 40, 55, 85], [55, 65, 80, 100]);

/** Returns while the tone after `answerCount` answers plays. */
async function runCheck({ page, advanceTime }: Preview, answerCount = 0): Promise<void> {
  await page.getByRole('button', { name: 'I’m ready' }).click();
  await advanceTime(LEAD_IN_MS);
  for (let index = 0; index < answerCount; index++) {
    await page.getByRole('button', { name: 'Heard', exact: true }).click();
    await advanceTime(LEAD_IN_MS);
  }
}

export const scenes: Scene[] = [
  { name: 'intro', route: '/hearing' },
  {
    name: 'intro-audiogram-locked',
    route: '/hearing',
    options: { isPremium: false },
    steps: ({ page }) => page.getByRole('tab', { name: 'Audiogram' }).click(),
  },
  { name: 'result-audiogram', route: '/hearing', options: TYPICAL_SAMPLE },
  {
    name: 'result-speaker-band',
    route: '/hearing',
    options: SLOPING_AUDIOGRAM,
    isFullHeight: true,
  },
  {
    name: 'result-speaker-band-in-use',
    route: '/hearing',
    options: SLOPING_AUDIOGRAM,
    steps: ({ page }) => page.getByRole('button', { name: 'Use Mid instead' }).click(),
  },
  {
    name: 'result-check',
    route: '/hearing',
    options: buildOptions('calibration', [45, 30, 20, 45, 70]),
  },
  { name: 'result-no-band', route: '/hearing', options: buildOptions('calibration', []) },
  { name: 'check-preparation', route: '/hearing/check' },
  { name: 'check-playing', route: '/hearing/check', steps: runCheck },
  {
    name: 'check-answering',
    route: '/hearing/check',
    async steps(preview) {
      await runCheck(preview, 9);
      await preview.advanceTime(2000);
    },
  },
  {
    name: 'check-muted',
    route: '/hearing/check',
    options: { config: { isMediaVolumeMuted: true } },
    steps: runCheck,
  },
  {
    name: 'check-failed',
    route: '/hearing/check',
    options: { config: { failingCalls: ['audioPreview.playWav'] } },
    steps: runCheck,
  },
  {
    name: 'check-paused',
    route: '/hearing/check',
    options: TYPICAL_SAMPLE,
    async steps(preview) {
      await runCheck(preview, 5);
      await preview.postNotification(INCOMING_CALL);
    },
  },
  {
    name: 'check-finished',
    route: '/hearing/check',
    options: TYPICAL_SAMPLE,
    steps: (preview) => runCheck(preview, 24),
  },
  {
    name: 'entry',
    route: '/hearing/audiogram',
    options: TYPICAL_SAMPLE,
    isFullHeight: true,
    async steps({ page }) {
      await page.getByRole('checkbox', { name: 'No response: Left ear, 8000 Hz' }).click();
      await page.getByRole('textbox', { name: 'Right ear, 1000 Hz' }).fill('400');
    },
  },
  { name: 'entry-locked', route: '/hearing/audiogram', options: { isPremium: false } },
  {
    name: 'entry-keyboard',
    route: '/hearing/audiogram',
    steps: ({ page }) =>
      typeWithKeyboard(page.getByRole('textbox', { name: 'Left ear, 4000 Hz' }), '3 5'),
  },
];
