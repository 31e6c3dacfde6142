import { listHealthWarnings } from '@/lib/health/warnings';
import { createDeviceStatus, createHealthState } from './fixtures';

test('lists nothing for a phone that is set up', () => {
  expect(listHealthWarnings(createHealthState(), createDeviceStatus(), true)).toEqual([]);
});

test.each([
  ['alarmVolumeMuted', { isAlarmVolumeMuted: true }],
  ['dndBlocksAlarms', { isDndBlockingAlarms: true }],
  ['backgroundRestricted', { isBackgroundRestricted: true }],
  ['postNotifications', { permissions: { postNotifications: false } }],
  ['exactAlarms', { permissions: { exactAlarms: false } }],
  ['batteryExemption', { permissions: { batteryExemption: false } }],
  ['dndAccess', { permissions: { dndAccess: false } }],
  ['calendar', { permissions: { calendar: false } }],
])('lists %s for %j', (expected, overrides) => {
  const warnings = listHealthWarnings(createHealthState(), createDeviceStatus(overrides), true);

  expect(warnings).toEqual([expected]);
});

test('does not list the calendar permission without a calendar trigger', () => {
  const device = createDeviceStatus({ permissions: { calendar: false } });

  expect(listHealthWarnings(createHealthState(), device, false)).toEqual([]);
});

test('lists failed hardware before a missing permission', () => {
  const device = createDeviceStatus({ permissions: { exactAlarms: false } });

  const warnings = listHealthWarnings(createHealthState({ torchOk: false }), device, false);

  expect(warnings).toEqual(['torchFailed', 'exactAlarms']);
});
