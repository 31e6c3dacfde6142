import { buildSettings, type AppFields, type ContextFields } from '@/dev/buildSettings';
import { DEFAULT_START_TIME } from '@/dev/phone/phoneState';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import type { LogEntry } from '@/lib/activity/schema';
import type { Channel } from '@/lib/patterns/channelPattern';
import { CONTEXT_COLOURS, DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import { SAMPLE_APPS, type SampleApp } from './apps';
import { drawIconUri, GLYPHS } from './icons';

const INSTALLED_APP_COUNT = 1000;
const APP_RULE_COUNT = 200;
const CONTEXT_COUNT = 20;
const LOG_ENTRY_COUNT = 10000;
const LOG_ENTRY_INTERVAL_MS = 240000;

const BRANDS = 'Acorn Birch Cedar Delta Éclair Fjord Grove Harbour Iris Juniper'.split(' ');
const PRODUCTS = 'Bank Care Chat Home Maps News Notes Post Shop Travel'.split(' ');
const EDITIONS = ['', ...'Lite Plus Pro Go Family Kids Work Beta Classic'.split(' ')];
const ICON_COLOURS = ['#2F7DE1', '#1F9D57', '#D9534F', '#E08A1E', '#7C5CD6', '#0B6E8A', '#667085'];
const CHANNEL_SETS: Channel[][] = [['vibration'], ['flash', 'vibration'], ['flash', 'sound']];

function getCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[Math.floor(index) % items.length] as Item;
}

function buildApp(index: number): SampleApp {
  const words = [
    getCyclic(BRANDS, index),
    getCyclic(PRODUCTS, index / BRANDS.length),
    getCyclic(EDITIONS, index / (BRANDS.length * PRODUCTS.length)),
  ];
  return {
    packageName: `org.example.app${index}`,
    label: words.join(' ').trim(),
    iconUri: drawIconUri(getCyclic(Object.values(GLYPHS), index), getCyclic(ICON_COLOURS, index)),
  };
}

function buildRuleFields(index: number): AppFields {
  const { packageName, label } = buildApp(index);
  const channels = getCyclic(CHANNEL_SETS, index);
  return { id: `app${index}`, packageName, label, channels, isCritical: index % 9 === 0 };
}

function buildContextFields(index: number): ContextFields {
  return {
    name: `Ward ${index + 1}`,
    colour: getCyclic(CONTEXT_COLOURS, index),
    timeTriggers: [{ weekdays: [index % 7], start: '14:00', end: '18:00' }],
  };
}

function buildLogEntry(index: number): Omit<LogEntry, 'id'> {
  const at = DEFAULT_START_TIME - (LOG_ENTRY_COUNT - index) * LOG_ENTRY_INTERVAL_MS;
  const { packageName, label } = buildApp(index % APP_RULE_COUNT);
  return {
    at,
    type: 'alert',
    appPackage: packageName,
    appLabel: label,
    message: 'Vibrated: ranked Normal',
    event: {
      id: `event${index}`,
      packageName,
      receivedAt: at,
      keyHash: `key${index}`,
      titleHash: `title${index}`,
      category: 'msg',
      importance: 4,
      hourBucket: 'morning',
      isRinging: false,
      matchedKeywords: [],
      hasCriticalKeyword: false,
      scoreParts: [{ kind: 'importance', points: 1.6 }],
      urgency: 'normal',
      action: 'fired',
      reason: 'routed',
      channels: ['vibration'],
      contextId: DEFAULT_CONTEXT_ID,
    },
  };
}

function buildList<Item>(length: number, buildItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => buildItem(index));
}

/** 200 rules and 20 contexts, with 1,000 installed apps. */
export function buildLargeSample(): SimulatedAppOptions {
  const sampleApps = Object.values(SAMPLE_APPS);
  const generatedApps = buildList(INSTALLED_APP_COUNT - sampleApps.length, buildApp);
  return {
    settings: buildSettings({
      apps: buildList(APP_RULE_COUNT, buildRuleFields),
      contexts: buildList(CONTEXT_COUNT - 1, buildContextFields),
    }),
    config: { installedApps: [...sampleApps, ...generatedApps] },
  };
}

/** 10,000 alerts of the large sample's apps, over the four weeks before the default start time. */
export function buildFullLog(): Omit<LogEntry, 'id'>[] {
  return buildList(LOG_ENTRY_COUNT, buildLogEntry);
}
