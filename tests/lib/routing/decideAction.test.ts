import * as fc from 'fast-check';
import { decideAction } from '@/lib/routing/decideAction';
import { createDefaultRoutingRule } from '@/lib/routing/defaults';
import { URGENCIES } from '@/lib/urgency/urgency';

const routingRule = createDefaultRoutingRule('routing', 'app');

function createDecisionInput(overrides = {}) {
  return {
    urgency: 'normal',
    isCriticalApp: false,
    isRinging: false,
    isMutedByKeyword: false,
    routingRule,
    holdReason: null,
    cooldownUrgency: null,
    ...overrides,
  };
}

test.each([
  ['an ordinary alert', {}, 'fired', 'routed'],
  ['a mute keyword', { isMutedByKeyword: true, isCriticalApp: true }, 'silenced', 'muteKeyword'],
  [
    'low urgency in quiet hours',
    { urgency: 'low', holdReason: 'quietHours' },
    'silenced',
    'belowMinUrgency',
  ],
  ['a call in quiet hours', { isRinging: true, holdReason: 'quietHours' }, 'held', 'quietHours'],
  [
    'a hold during the cooldown',
    { holdReason: 'quietUntil', cooldownUrgency: 'high' },
    'held',
    'quietUntil',
  ],
  [
    'a critical app during a hold',
    { isCriticalApp: true, holdReason: 'doNotDisturb' },
    'fired',
    'criticalBypass',
  ],
  ['equal urgency in the cooldown', { cooldownUrgency: 'normal' }, 'silenced', 'cooldown'],
  ['a call in the cooldown', { isRinging: true, cooldownUrgency: 'high' }, 'fired', 'routed'],
  [
    'critical urgency in the cooldown',
    { urgency: 'critical', cooldownUrgency: 'critical' },
    'fired',
    'routed',
  ],
  [
    'a rule with no channel',
    { routingRule: { ...routingRule, vibrateOn: false } },
    'silenced',
    'allChannelsOff',
  ],
])('decides %s', (_name, overrides, action, reason) => {
  expect(decideAction(createDecisionInput(overrides))).toEqual({ action, reason });
});

test('a critical event is never held', () => {
  const urgencyArbitrary = fc.constantFrom(...URGENCIES);
  const criticalArbitrary = fc
    .record({
      urgency: urgencyArbitrary,
      isCriticalApp: fc.boolean(),
      isRinging: fc.boolean(),
      holdReason: fc.constantFrom('quietHours', 'quietUntil', 'quietContext', 'doNotDisturb'),
      cooldownUrgency: fc.option(urgencyArbitrary),
      routingRule: urgencyArbitrary.map((minUrgency) => ({ ...routingRule, minUrgency })),
    })
    .filter(({ urgency, isCriticalApp }) => isCriticalApp || urgency === 'critical');

  fc.assert(
    fc.property(criticalArbitrary, (overrides) => {
      expect(decideAction(createDecisionInput(overrides)).action).not.toBe('held');
    }),
    { seed: 4, numRuns: 500 },
  );
});
