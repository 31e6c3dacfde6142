import type { UnknownAction } from '@reduxjs/toolkit';
import { getTone } from '@/lib/patterns/lookup';
import { DEFAULT_TONE } from '@/lib/patterns/presets';
import { createDefaultRoutingRule } from '@/lib/routing/defaults';
import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/settings/schema';
import { settingsActions, settingsSlice } from '@/store/settings';

const HIGH_TONE = { band: 'high', beepMs: 100, beeps: 5, followsBestBand: false } as const;
const BLINK = { id: 'own', name: 'Own', onMs: 100, offMs: 400, repeat: 2, maxDurationMs: 5000 };

function reduceActions(...actions: UnknownAction[]) {
  const routingRules = ['first', 'second'].map((id) => createDefaultRoutingRule(id, id));
  return actions.reduce(settingsSlice.reducer, { ...DEFAULT_SETTINGS, routingRules });
}

function chooseHighTone(routingRuleId: string, beeps = 5) {
  return settingsActions.toneChosen({ routingRuleId, options: { ...HIGH_TONE, beeps } });
}

test('deleting a pattern in use gives its rules the default', () => {
  const settings = reduceActions(
    settingsActions.blinkPatternSaved(BLINK),
    settingsActions.routingRuleChanged({ id: 'first', changes: { blinkPatternId: 'own' } }),
    settingsActions.patternDeleted({ kind: 'blink', id: 'own' }),
  );

  expect(settings).toEqual(reduceActions());
});

test('a chosen tone is valid stored data', () => {
  expect(settingsSchema.safeParse(reduceActions(chooseHighTone('first'))).error).toBeUndefined();
});

test('rules with the same tone share one record', () => {
  expect(reduceActions(chooseHighTone('first'), chooseHighTone('second')).tones).toHaveLength(1);
});

test('changing a shared tone leaves the other rule as it was', () => {
  const settings = reduceActions(
    chooseHighTone('first'),
    chooseHighTone('second'),
    chooseHighTone('first', 1),
  );

  expect(settings.routingRules.map(({ toneId }) => getTone(toneId, settings).beeps)).toEqual([
    1, 5,
  ]);
});

test('returning to the default tone prunes the stored one', () => {
  const settings = reduceActions(
    chooseHighTone('first'),
    settingsActions.toneChosen({ routingRuleId: 'first', options: DEFAULT_TONE }),
  );

  expect(settings).toEqual(reduceActions());
});

test('applying a band retunes every rule and keeps its beeps', () => {
  const settings = reduceActions(
    chooseHighTone('first'),
    settingsActions.bandApplied({ band: 'low', followsBestBand: true }),
  );

  expect(settings.routingRules.map(({ toneId }) => getTone(toneId, settings))).toMatchObject([
    { band: 'low', followsBestBand: true, beeps: 5 },
    { band: 'low', followsBestBand: true, beeps: 3 },
  ]);
});

describe.each([
  ['deleting its app rule', settingsActions.appRuleDeleted({ id: 'first', packageName: 'first' })],
  ['reverting its routing rule', settingsActions.routingRuleReverted('first-work')],
  ['deleting its context', settingsActions.contextDeleted('work')],
])('%s', (_description, removal) => {
  const customization = [
    settingsActions.routingRuleCustomized({
      id: 'first-work',
      appRuleId: 'first',
      contextId: 'work',
    }),
    chooseHighTone('first-work'),
  ];

  test('removes a tone that no other rule uses', () => {
    expect(reduceActions(...customization, removal).tones).toEqual([]);
  });

  test('keeps a tone that another rule uses', () => {
    expect(reduceActions(...customization, chooseHighTone('second'), removal).tones).toHaveLength(
      1,
    );
  });
});
