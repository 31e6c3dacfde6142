import { acknowledgeOutage, recordWarning, trackProblem } from '@/lib/health/outage';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { NOW } from './fixtures';

const disconnectOutage = trackProblem(null, 'listenerDisconnected', NOW);

test('schedules the warning for revoked access at once', () => {
  expect(trackProblem(null, 'accessRevoked', NOW).nextWarningAt).toBe(NOW);
});

test('schedules the warning for any other problem after 60 seconds', () => {
  expect(disconnectOutage.nextWarningAt).toBe(NOW + MINUTE_MS);
});

test('ends the grace period when access is revoked during it', () => {
  const outage = trackProblem(disconnectOutage, 'accessRevoked', NOW + 1000);

  expect(outage).toMatchObject({ startedAt: NOW, nextWarningAt: NOW + 1000 });
});

test('does not extend the grace period when a worse problem joins', () => {
  const serviceOutage = trackProblem(null, 'serviceStopped', NOW);

  const outage = trackProblem(serviceOutage, 'listenerDisconnected', NOW + 30_000);

  expect(outage.nextWarningAt).toBe(NOW + MINUTE_MS);
});

test('schedules a new warning when a worse problem follows one that was warned of', () => {
  const warnedOutage = recordWarning(trackProblem(null, 'serviceStopped', NOW), NOW, false);

  const outage = trackProblem(warnedOutage, 'listenerDisconnected', NOW + 10 * MINUTE_MS);

  expect(outage.nextWarningAt).toBe(NOW + 11 * MINUTE_MS);
});

test('keeps the most severe cause while a lesser problem remains', () => {
  expect(trackProblem(disconnectOutage, 'serviceStopped', NOW).cause).toBe('listenerDisconnected');
});

test('does not postpone the warning when the clock is set back', () => {
  const earlierTime = NOW - 120 * MINUTE_MS;

  const outage = trackProblem(disconnectOutage, 'listenerDisconnected', earlierTime);

  expect(outage.nextWarningAt).toBe(earlierTime + MINUTE_MS);
});

test('keeps the first warning due when the app is opened before it', () => {
  expect(acknowledgeOutage(disconnectOutage).nextWarningAt).toBe(NOW + MINUTE_MS);
});
