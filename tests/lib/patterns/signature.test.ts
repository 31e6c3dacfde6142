import type { HearingProfile } from '@/lib/hearing/schema';
import { buildChannelPattern, buildSignature } from '@/lib/patterns/signature';
import { createTone } from '@/lib/patterns/tone';
import { listAppsUsingPattern, listAppsWithSameSignature } from '@/lib/patterns/usage';
import { createAppRule, createDefaultRoutingRule } from '@/lib/routing/defaults';
import type { RoutingRule } from '@/lib/routing/schema';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema';

const PROFILE: HearingProfile = {
  id: 'profile',
  source: 'calibration',
  thresholds: [],
  bestBand: 'midLow',
  createdAt: 0,
};

function createRule(overrides: Partial<RoutingRule> = {}, appRuleId = 'Chat'): RoutingRule {
  return { ...createDefaultRoutingRule(`${appRuleId}-rule`, appRuleId), ...overrides };
}

function createSettings(routingRules: RoutingRule[]): Settings {
  const appRules = [...new Set(routingRules.map((rule) => rule.appRuleId))].map((id) =>
    createAppRule({ id, packageName: id, label: id, createdAt: 0 }),
  );
  return { ...DEFAULT_SETTINGS, appRules, routingRules };
}

test('a signature holds the channels that are on, in channel order', () => {
  const rule = createRule({ soundOn: true, vibrateOn: false, flashOn: true });

  const channels = buildSignature(rule, DEFAULT_SETTINGS).map(({ channel }) => channel);

  expect(channels).toEqual(['flash', 'sound']);
});

test('the maximum duration cuts a blink short', () => {
  const blink = { id: 'own', name: 'Own', onMs: 500, offMs: 500, repeat: 10, maxDurationMs: 2500 };
  const settings = { ...DEFAULT_SETTINGS, blinkPatterns: [blink] };

  const pattern = buildChannelPattern('flash', createRule({ blinkPatternId: 'own' }), settings);

  expect(pattern.durationMs).toBe(2500);
});

test('intensity scales amplitudes, and never to zero', () => {
  const segments = [200, 1].map((amplitude) => ({ onMs: 100, offMs: 100, amplitude }));
  const vibrationPatterns = [{ id: 'own', name: 'Own', segments, intensity: 0.25 }];
  const rule = createRule({ vibrationPatternId: 'own' });

  const pattern = buildChannelPattern('vibration', rule, {
    ...DEFAULT_SETTINGS,
    vibrationPatterns,
  });

  expect(pattern.segments.map(({ amplitude }) => amplitude)).toEqual([50, 1]);
});

test('following the blink gives every channel its timing', () => {
  const rule = createRule({ flashOn: true, soundOn: true, followsBlinkRhythm: true });
  const expected = { segments: [{ onMs: 200, offMs: 300 }], durationMs: 1000 };

  expect(buildSignature(rule, DEFAULT_SETTINGS)).toMatchObject([expected, expected, expected]);
});

test('the default tone follows the best band', () => {
  const settings = { ...DEFAULT_SETTINGS, hearingProfile: PROFILE };

  expect(buildChannelPattern('sound', createRule(), settings).toneKey).toBe('v1-500-300-200');
});

test('a tone with a fixed band ignores the hearing profile', () => {
  const tone = createTone({ band: 'high', beepMs: 100, beeps: 2, followsBestBand: false });
  const settings = { ...DEFAULT_SETTINGS, hearingProfile: PROFILE, tones: [tone] };

  const pattern = buildChannelPattern('sound', createRule({ toneId: tone.id }), settings);

  expect(pattern).toMatchObject({ toneKey: 'v1-4000-100-200', durationMs: 600 });
});

test('unknown pattern ids play the defaults', () => {
  const rule = createRule({ flashOn: true, soundOn: true });
  const danglingRule = { ...rule, blinkPatternId: 'x', vibrationPatternId: 'x', toneId: 'x' };

  expect(buildSignature(danglingRule, DEFAULT_SETTINGS)).toEqual(
    buildSignature(rule, DEFAULT_SETTINGS),
  );
});

test('an app that uses a pattern in two contexts is listed once', () => {
  const settings = createSettings([createRule(), createRule({ id: 'work', contextId: 'work' })]);

  const labels = listAppsUsingPattern(settings, { kind: 'vibration', id: 'vibration-double' });

  expect(labels).toEqual(['Chat']);
});

test('a blink that only lends its rhythm counts as used', () => {
  const settings = createSettings([
    createRule({ followsBlinkRhythm: true }),
    createRule({}, 'Mail'),
  ]);

  expect(listAppsUsingPattern(settings, { kind: 'blink', id: 'blink-double' })).toEqual(['Chat']);
});

test('apps have the same signature when only a switched-off channel differs', () => {
  const rules = [
    createRule(),
    createRule({ blinkPatternId: 'blink-glow' }, 'Mail'),
    createRule({ flashOn: true }, 'Bank'),
  ];

  expect(listAppsWithSameSignature(rules[0]!, rules, createSettings(rules))).toEqual(['Mail']);
});

test('apps with every channel off do not share a signature', () => {
  const rules = [createRule({ vibrateOn: false }), createRule({ vibrateOn: false }, 'Mail')];

  expect(listAppsWithSameSignature(rules[0]!, rules, createSettings(rules))).toEqual([]);
});
