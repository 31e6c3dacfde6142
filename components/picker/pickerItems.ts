import { sortByLabel } from '@/lib/format/sortByLabel';
import { normalizeText } from '@/lib/notifications/normalizeText';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { InstalledApp } from '@/ports/alertDevice';

export interface PickerApp extends InstalledApp {
  normalizedLabel: string;
  /** Another installed app has the same label. */
  isLabelAmbiguous: boolean;
}

export type PickerItem =
  | { type: 'heading'; key: 'seen' | 'other' | 'all' }
  | { type: 'app'; key: string; app: PickerApp; isFirst: boolean; isLast: boolean };

/** "Phone calls", then the installed apps by label. Normalises each label once, for every search. */
export function indexApps(installedApps: InstalledApp[], phoneCallsLabel: string): PickerApp[] {
  const phoneCalls = { packageName: PHONE_CALLS_PACKAGE, label: phoneCallsLabel, hasPosted: false };
  const sortedApps = sortByLabel(installedApps);
  return [phoneCalls, ...sortedApps].map((app, index, apps) => ({
    ...app,
    normalizedLabel: normalizeText(app.label),
    isLabelAmbiguous: app.label === apps[index - 1]?.label || app.label === apps[index + 1]?.label,
  }));
}

function toCardItems(apps: PickerApp[]): PickerItem[] {
  return apps.map((app, index) => ({
    type: 'app',
    key: `app:${app.packageName}`,
    app,
    isFirst: index === 0,
    isLast: index === apps.length - 1,
  }));
}

function toSectionItems(key: 'seen' | 'other' | 'all', apps: PickerApp[]): PickerItem[] {
  return apps.length === 0 ? [] : [{ type: 'heading', key }, ...toCardItems(apps)];
}

function listSections(apps: PickerApp[]): PickerItem[] {
  const installedApps = apps.slice(1);
  const seenApps = installedApps.filter((app) => app.hasPosted);
  const otherApps = installedApps.filter((app) => !app.hasPosted);
  return [
    ...toCardItems(apps.slice(0, 1)),
    ...toSectionItems('seen', seenApps),
    ...toSectionItems(seenApps.length > 0 ? 'other' : 'all', otherApps),
  ];
}

/** Labels that contain every word of the query. Those that start with the query come first. */
function searchApps(apps: PickerApp[], normalizedQuery: string): PickerApp[] {
  const words = normalizedQuery.split(' ');
  const matches = apps.filter((app) => words.every((word) => app.normalizedLabel.includes(word)));
  return [
    ...matches.filter((app) => app.normalizedLabel.startsWith(normalizedQuery)),
    ...matches.filter((app) => !app.normalizedLabel.startsWith(normalizedQuery)),
  ];
}

/** `apps` is the result of `indexApps`. */
export function listPickerItems(apps: PickerApp[], query: string): PickerItem[] {
  const normalizedQuery = normalizeText(query);
  return normalizedQuery === ''
    ? listSections(apps)
    : toCardItems(searchApps(apps, normalizedQuery));
}
