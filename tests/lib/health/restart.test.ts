import type { ProcessInfo } from '@/lib/health/deviceStatus';
import { detectRestart } from '@/lib/health/restart';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { createHealthState, NOW } from './fixtures';

function createProcessInfo(overrides: Partial<ProcessInfo>): ProcessInfo {
  return { bootCount: 1, bootedAt: 0, lastExitReason: null, lastExitAt: null, ...overrides };
}

test('finds no restart on the first start', () => {
  const health = createHealthState({ lastCheckedAt: null });

  expect(detectRestart(health, createProcessInfo({}))).toBeNull();
});

test('takes the reason and the time from the exit record', () => {
  const process = createProcessInfo({ lastExitReason: 'crash', lastExitAt: NOW + MINUTE_MS });

  expect(detectRestart(createHealthState(), process)).toEqual({
    reason: 'crash',
    stoppedAt: NOW + MINUTE_MS,
    isStopTimeEstimated: false,
  });
});

test('ignores an exit record that is older than the last check', () => {
  const process = createProcessInfo({ lastExitReason: 'crash', lastExitAt: NOW - MINUTE_MS });

  expect(detectRestart(createHealthState(), process)).toEqual({
    reason: 'unknown',
    stoppedAt: NOW,
    isStopTimeEstimated: true,
  });
});

test('reports a reboot when the boot count changed, whatever the exit reason', () => {
  const process = createProcessInfo({ bootCount: 2, lastExitReason: 'crash', lastExitAt: NOW });

  expect(detectRestart(createHealthState(), process)?.reason).toBe('reboot');
});
