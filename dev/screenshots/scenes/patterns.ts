import { buildSettings } from '@/dev/buildSettings';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';
import { typeWithKeyboard } from '@/dev/screenshots/typeWithKeyboard';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';

const NEW_USER: SimulatedAppOptions = {
  settings: buildSettings({ apps: [{ packageName: 'org.example.chat', id: 'chat' }] }),
};

const ALL_CHANNELS: SimulatedAppOptions = {
  settings: buildSettings({
    apps: ['chat', 'mail'].map((id) => ({
      id,
      packageName: `org.example.${id}`,
      channels: ['flash', 'vibration', 'sound'],
      routing: { vibrationPatternId: 'vibration-heartbeat' },
    })),
  }),
};

export const scenes: Scene[] = [
  { name: 'library', route: '/patterns', options: TYPICAL_SAMPLE },
  {
    name: 'library-vibration',
    route: '/patterns',
    options: NEW_USER,
    isFullHeight: true,
    steps: ({ page }) => page.getByRole('tab', { name: 'Vibration' }).click(),
  },
  {
    name: 'library-no-torch',
    route: '/patterns',
    options: { ...LONG_NAMES_SAMPLE, config: { hasTorch: false } },
  },
  { name: 'picker-blink-off', route: '/signature/chat-default/blink', options: NEW_USER },
  {
    name: 'picker-vibration',
    route: '/signature/messages-work/vibration',
    options: TYPICAL_SAMPLE,
  },
  { name: 'picker-missing', route: '/signature/deleted/blink' },
  { name: 'blink', route: '/patterns/blink/porch-light', options: TYPICAL_SAMPLE },
  {
    name: 'blink-invalid',
    route: '/patterns/blink/blink-triple',
    steps: ({ page }) => page.getByRole('textbox', { name: 'Light on' }).fill('20'),
  },
  {
    name: 'blink-fast',
    route: '/patterns/blink/new',
    async steps({ page }) {
      await page.getByRole('textbox', { name: 'Light off' }).fill('50');
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  {
    name: 'blink-delete',
    route: '/patterns/blink/porch-light',
    options: TYPICAL_SAMPLE,
    async steps({ page }) {
      await page.getByRole('button', { name: 'More options' }).click();
      await page.getByRole('menuitem', { name: 'Delete pattern' }).click();
    },
  },
  {
    name: 'vibration',
    route: '/patterns/vibration/gallop',
    options: TYPICAL_SAMPLE,
    isFullHeight: true,
  },
  {
    name: 'vibration-fixed-strength',
    route: '/patterns/vibration/vibration-sos',
    options: { config: { hasAmplitudeControl: false } },
    isFullHeight: true,
  },
  {
    name: 'vibration-recorder',
    route: '/patterns/vibration/new',
    async steps({ page }) {
      await page.getByRole('button', { name: 'Tap it out' }).click();
      for (const delay of [100, 100, 400]) {
        await page.getByRole('button', { name: 'Tap here' }).click({ delay });
      }
    },
  },
  {
    name: 'tone',
    route: '/signature/calls-default/tone',
    options: TYPICAL_SAMPLE,
    isFullHeight: true,
  },
  {
    name: 'tone-muted',
    route: '/signature/chat-default/tone',
    options: { ...NEW_USER, config: { isAlarmVolumeMuted: true } },
  },
  {
    name: 'signature-countdown',
    route: '/apps/chat',
    options: ALL_CHANNELS,
    steps: ({ page }) => page.getByRole('button', { name: 'Test in 10 seconds' }).click(),
  },
  {
    name: 'signature-no-hardware',
    route: '/apps/chat',
    options: {
      settings: buildSettings({
        apps: [{ packageName: 'org.example.chat', id: 'chat', channels: ['sound'] }],
      }),
      config: { hasTorch: false, hasVibrator: false, isAlarmVolumeMuted: true },
    },
  },
  {
    name: 'blink-keyboard',
    route: '/patterns/blink/new',
    steps: ({ page }) => typeWithKeyboard(page.getByRole('textbox', { name: 'Stop after' }), '90'),
  },
  {
    name: 'name-keyboard',
    route: '/patterns/vibration/new',
    steps: ({ page }) => typeWithKeyboard(page.getByRole('textbox', { name: 'Name' }), 'Heartbeat'),
  },
  { name: 'blink-missing', route: '/patterns/blink/deleted' },
  {
    name: 'vibration-recorder-empty',
    route: '/patterns/vibration/new',
    steps: ({ page }) => page.getByRole('button', { name: 'Tap it out' }).click(),
  },
  {
    name: 'signature-playing',
    route: '/apps/chat',
    options: ALL_CHANNELS,
    steps: ({ page }) => page.getByRole('button', { name: 'Test this alert' }).click(),
  },
];
