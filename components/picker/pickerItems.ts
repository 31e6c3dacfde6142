import { sortByLabel } from '@/lib/format/sortByLabel';
import { normalizeText } from '@/lib/notifications/normalizeText';
import { getRulePackage, PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule } from '@/lib/routing/schema';
import type { InstalledApp } from '@/ports/alertDevice';

export interface PickerApp extends InstalledApp {
  normalizedLabel: string;
  /** Another installed app has the same label. */
  isLabelAmbiguous: boolean;
  /** The package name under which the app's rule is stored. */
  rulePackage: string;
  hasRule: boolean;
}

type SectionKey = 'seen' | 'other' | 'all' | 'alreadyAdded';

export type PickerItem =
  | { type: 'heading'; key: SectionKey }
  | { type: 'app'; key: string; app: PickerApp; isFirst: boolean; isLast: boolean };

/** "Phone calls", then the installed apps by label, with all that a search needs computed once. */
export function indexApps(
  installedApps: InstalledApp[],
  phoneCallsLabel: string,
  rulesByPackage: Map<string, AppRule>,
  defaultDialerPackage: string | null,
): PickerApp[] {
  const phoneCalls = { packageName: PHONE_CALLS_PACKAGE, label: phoneCallsLabel, hasPosted: false };
  return [phoneCalls, ...sortByLabel(installedApps)].map((app, index, apps) => {
    const rulePackage = getRulePackage(app.packageName, defaultDialerPackage);
    return {
      ...app,
      normalizedLabel: normalizeText(app.label),
      isLabelAmbiguous: [apps[index - 1]?.label, apps[index + 1]?.label].includes(app.label),
      rulePackage,
      hasRule: rulesByPackage.has(rulePackage),
    };
  });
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

function toSectionItems(key: SectionKey, apps: PickerApp[]): PickerItem[] {
  return apps.length === 0 ? [] : [{ type: 'heading', key }, ...toCardItems(apps)];
}

function listSections(apps: PickerApp[]): PickerItem[] {
  const phoneCalls = apps.slice(0, 1);
  const installedApps = apps.slice(1);
  const addedApps = installedApps.filter((app) => app.hasRule);
  const seenApps = installedApps.filter((app) => !app.hasRule && app.hasPosted);
  const otherApps = installedApps.filter((app) => !app.hasRule && !app.hasPosted);
  return [
    ...toCardItems(phoneCalls),
    ...toSectionItems('seen', seenApps),
    ...toSectionItems(seenApps.length > 0 ? 'other' : 'all', otherApps),
    ...toSectionItems('alreadyAdded', addedApps),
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
