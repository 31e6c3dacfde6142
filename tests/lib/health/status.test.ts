import { findHealthProblem, getHealthStatus } from '@/lib/health/status';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { createDeviceStatus, createHealthState, NOW } from './fixtures';

const CONFIRMATION_FIELDS = ['bootConfirmedAt', 'listenerConfirmedAt', 'serviceConfirmedAt'];

test('is green when all confirmations are exactly 15 minutes old', () => {
  const status = getHealthStatus(createHealthState(), createDeviceStatus(), NOW + 15 * MINUTE_MS);

  expect(status).toBe('green');
});

test.each(CONFIRMATION_FIELDS)('is amber when %s is older than 15 minutes', (field) => {
  const health = createHealthState({ [field]: NOW - 15 * MINUTE_MS - 1 });

  expect(getHealthStatus(health, createDeviceStatus(), NOW)).toBe('amber');
});

test('is amber when an enabled boot receiver has never answered', () => {
  const health = createHealthState({ bootConfirmedAt: null });

  expect(getHealthStatus(health, createDeviceStatus(), NOW)).toBe('amber');
});

test('is amber when the confirmations lie an hour in the future', () => {
  const status = getHealthStatus(createHealthState(), createDeviceStatus(), NOW - 60 * MINUTE_MS);

  expect(status).toBe('amber');
});

test.each([
  { permissions: { notificationAccess: false } },
  { isListenerConnected: false },
  { isServiceRunning: false },
  { isBootReceiverEnabled: false },
])('is red despite fresh confirmations with %j', (overrides) => {
  expect(getHealthStatus(createHealthState(), createDeviceStatus(overrides), NOW)).toBe('red');
});

test('stays green when only optional permissions and hardware fail', () => {
  const device = createDeviceStatus({ permissions: { exactAlarms: false }, hasTorch: false });

  expect(getHealthStatus(createHealthState({ vibratorOk: false }), device, NOW)).toBe('green');
});

test('names revoked access, not the disconnect that follows from it', () => {
  const device = createDeviceStatus({
    permissions: { notificationAccess: false },
    isListenerConnected: false,
  });

  expect(findHealthProblem(device)).toBe('accessRevoked');
});
