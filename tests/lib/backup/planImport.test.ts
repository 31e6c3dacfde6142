import { findInconsistency } from '@/lib/backup/findInconsistency';
import { planImport, type ImportAllowance } from '@/lib/backup/planImport';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { FULL_SETTINGS } from '@/tests/support/storageFixtures';

const FREE_ALLOWANCE: ImportAllowance = {
  appRuleLimit: 3,
  canAdd: { context: false, audiogram: false, calendarTrigger: false },
};

function planFreeImport(overrides: Partial<Parameters<typeof planImport>[0]> = {}) {
  return planImport({
    imported: FULL_SETTINGS,
    current: DEFAULT_SETTINGS,
    chosenAppRuleIds: new Set(['glucose', 'mail']),
    allowance: FREE_ALLOWANCE,
    ...overrides,
  });
}

test('only the chosen app rules are taken', () => {
  expect(planFreeImport().settings.appRules.map(({ id }) => id)).toEqual(['glucose', 'mail']);
});

test('nothing refers to an omitted app or context', () => {
  expect(findInconsistency(planFreeImport().settings)).toBeUndefined();
});

test('the plan names what the free tier omits', () => {
  expect(planFreeImport().omitted).toEqual({
    contextNames: ['Work'],
    hasCalendarTriggers: true,
    hasAudiogram: true,
  });
});

describe('on the free tier, a calibration', () => {
  const hearingProfile = { ...FULL_SETTINGS.hearingProfile!, source: 'calibration' as const };

  test('in the file is taken', () => {
    const { settings } = planFreeImport({ imported: { ...FULL_SETTINGS, hearingProfile } });

    expect(settings.hearingProfile).toEqual(hearingProfile);
  });

  test('on the phone is kept when the file’s audiogram is omitted', () => {
    const { settings } = planFreeImport({ current: { ...DEFAULT_SETTINGS, hearingProfile } });

    expect(settings.hearingProfile).toEqual(hearingProfile);
  });
});
