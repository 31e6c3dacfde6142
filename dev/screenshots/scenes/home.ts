import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { buildLargeSample } from '@/dev/sample/largeSample';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { INCOMING_CALL } from '@/dev/sample/notifications';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';

const freeSettings = buildSettings({
  apps: [
    { packageName: SAMPLE_APPS.babyMonitor.packageName, channels: ['flash', 'vibration'] },
    { packageName: SAMPLE_APPS.chat.packageName, channels: [] },
  ],
});

export const scenes: Scene[] = [
  { name: 'typical', route: '/', options: TYPICAL_SAMPLE },
  { name: 'empty', route: '/', options: { isPremium: false } },
  {
    name: 'free',
    route: '/',
    isFullHeight: true,
    options: { isPremium: false, settings: freeSettings },
  },
  { name: 'long-names', route: '/', options: LONG_NAMES_SAMPLE, isFullHeight: true },
  { name: 'many-rules', route: '/', options: buildLargeSample() },
  {
    name: 'ringing',
    route: '/',
    options: TYPICAL_SAMPLE,
    steps: async ({ postNotification }) => {
      await postNotification(INCOMING_CALL);
    },
  },
];
