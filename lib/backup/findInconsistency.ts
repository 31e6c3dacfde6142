import { KEYWORD_KINDS } from '@/lib/notifications/keywords';
import { normalizeText } from '@/lib/notifications/normalizeText';
import { DEFAULT_TONE_ID } from '@/lib/patterns/presetIds';
import { BLINK_PRESET_IDS, VIBRATION_PRESET_IDS } from '@/lib/patterns/presets';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import { collectIds, listPatternFields } from '@/lib/settings/patternFields';
import type { Settings } from '@/lib/settings/schema';
import { getFeaturePackage } from '@/lib/urgency/featureKey';
import type { InvalidValue, ValuePath, ValueProblem } from './refusal';

type Check = (settings: Settings) => InvalidValue | undefined;
type PlainProblem = Exclude<
  ValueProblem,
  { limit: number } | { expected: string } | { options: string }
>;

function createProblem(type: PlainProblem['type'], ...path: ValuePath): InvalidValue {
  return { path: ['settings', ...path], problem: { type } };
}

/** The index of the first key that is in `seenKeys` or earlier in `keys`, or -1. Adds to `seenKeys`. */
function findDuplicateIndex(keys: unknown[], seenKeys = new Set<unknown>()): number {
  return keys.findIndex((key) => seenKeys.has(key) || !seenKeys.add(key));
}

function findDuplicateRecord(settings: Settings): InvalidValue | undefined {
  const listIds = (records: { id: string }[]): string[] => records.map(({ id }) => id);
  const uniqueKeys: [list: keyof Settings, field: string, keys: unknown[], reserved?: string[]][] =
    [
      ['appRules', 'id', listIds(settings.appRules)],
      ['appRules', 'packageName', settings.appRules.map((rule) => rule.packageName)],
      ['routingRules', 'id', listIds(settings.routingRules)],
      [
        'routingRules',
        'contextId',
        settings.routingRules.map((rule) => `${rule.appRuleId} ${rule.contextId}`),
      ],
      ['blinkPatterns', 'id', listIds(settings.blinkPatterns), BLINK_PRESET_IDS],
      ['vibrationPatterns', 'id', listIds(settings.vibrationPatterns), VIBRATION_PRESET_IDS],
      ['tones', 'id', listIds(settings.tones), [DEFAULT_TONE_ID]],
      ['contexts', 'id', listIds(settings.contexts)],
      ['quietHours', 'weekday', settings.quietHours.map((day) => day.weekday)],
      ['classifierWeights', 'featureKey', settings.classifierWeights.map((row) => row.featureKey)],
    ];
  for (const [list, field, keys, reserved] of uniqueKeys) {
    const index = findDuplicateIndex(keys, new Set(reserved));
    if (index !== -1) return createProblem('duplicate', list, index, field);
  }
  return undefined;
}

function findDuplicateThreshold({ hearingProfile }: Settings): InvalidValue | undefined {
  const keys = hearingProfile?.thresholds.map(({ ear, hz }) => `${ear} ${hz}`) ?? [];
  const index = findDuplicateIndex(keys);
  if (index === -1) return undefined;
  return createProblem('duplicate', 'hearingProfile', 'thresholds', index, 'hz');
}

/** The keyword lists of one record are checked together, in the form in which they are matched. */
function findKeywordProblem<Field extends string>(
  list: keyof Settings,
  records: Record<Field, string[]>[],
  fields: readonly Field[],
): InvalidValue | undefined {
  for (const [recordIndex, record] of records.entries()) {
    const seenKeywords = new Set<string>();
    for (const field of fields) {
      const keywords = record[field].map(normalizeText);
      const blankIndex = keywords.indexOf('');
      if (blankIndex !== -1) return createProblem('invalid', list, recordIndex, field, blankIndex);
      const index = findDuplicateIndex(keywords, seenKeywords);
      if (index !== -1) return createProblem('duplicate', list, recordIndex, field, index);
    }
  }
  return undefined;
}

function findDefaultContextProblem({ contexts }: Settings): InvalidValue | undefined {
  if (!collectIds(contexts).has(DEFAULT_CONTEXT_ID)) {
    return createProblem('noDefaultContext', 'contexts');
  }
  const index = contexts.findIndex(
    ({ id, isDefault }) => isDefault !== (id === DEFAULT_CONTEXT_ID),
  );
  return index === -1
    ? undefined
    : createProblem('wrongDefaultFlag', 'contexts', index, 'isDefault');
}

function findDanglingRoutingRule(settings: Settings): InvalidValue | undefined {
  const referenceFields = [
    { field: 'appRuleId', validIds: collectIds(settings.appRules) },
    { field: 'contextId', validIds: collectIds(settings.contexts) },
    ...listPatternFields(settings),
  ] as const;
  for (const { field, validIds } of referenceFields) {
    const index = settings.routingRules.findIndex((rule) => !validIds.has(rule[field]));
    if (index !== -1) return createProblem('danglingReference', 'routingRules', index, field);
  }
  return undefined;
}

function findDanglingWeight({ appRules, classifierWeights }: Settings): InvalidValue | undefined {
  const packageNames = new Set(appRules.map(({ packageName }) => packageName));
  const index = classifierWeights.findIndex(
    ({ featureKey }) => !packageNames.has(getFeaturePackage(featureKey)),
  );
  if (index === -1) return undefined;
  return createProblem('danglingReference', 'classifierWeights', index, 'featureKey');
}

function findUnroutedAppRule({ appRules, routingRules }: Settings): InvalidValue | undefined {
  const defaultRules = routingRules.filter(({ contextId }) => contextId === DEFAULT_CONTEXT_ID);
  const routedIds = new Set(defaultRules.map(({ appRuleId }) => appRuleId));
  const index = appRules.findIndex(({ id }) => !routedIds.has(id));
  return index === -1 ? undefined : createProblem('noDefaultRoutingRule', 'appRules', index, 'id');
}

const CHECKS: Check[] = [
  findDuplicateRecord,
  findDuplicateThreshold,
  ({ appRules }) => findKeywordProblem('appRules', appRules, KEYWORD_KINDS),
  ({ contexts }) => findKeywordProblem('contexts', contexts, ['calendarKeywords']),
  findDefaultContextProblem,
  findDanglingRoutingRule,
  findDanglingWeight,
  findUnroutedAppRule,
];

/** The first violation of an invariant that spans records, which the schema cannot see. */
export function findInconsistency(settings: Settings): InvalidValue | undefined {
  for (const check of CHECKS) {
    const invalidValue = check(settings);
    if (invalidValue) return invalidValue;
  }
  return undefined;
}
