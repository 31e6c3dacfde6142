import { SELF_TEST_PATTERNS } from '@/lib/patterns/noticePatterns';
import type { Playback } from '@/services/playback/playback';
import type { ServiceDependencies } from '@/services/service';

const PROBE_TIMEOUT_MS = 5000;

export type SelfTestResult =
  /** `delayMs` runs from posting the notification to starting the pattern. */
  { status: 'passed'; delayMs: number } | { status: 'timedOut' };

export interface SelfTest {
  /** Posts a real notification and waits for the listener. Calls that overlap share one test. */
  runSelfTest(): Promise<SelfTestResult>;
  handleProbe(): void;
}

export function createSelfTest(
  { ports: { clock, device }, tasks }: ServiceDependencies,
  playback: Playback,
): SelfTest {
  let pendingResult: Promise<SelfTestResult> | null = null;
  let onProbeReceived: (() => void) | null = null;

  function waitForProbe(): Promise<SelfTestResult> {
    return new Promise((resolve) => {
      const postedAt = clock.getMonotonicTime();
      const cancelTimeout = tasks.startTimer(() => {
        onProbeReceived = null;
        resolve({ status: 'timedOut' });
      }, PROBE_TIMEOUT_MS);
      onProbeReceived = () => {
        onProbeReceived = null;
        playback.playNotice('selfTest', SELF_TEST_PATTERNS);
        cancelTimeout();
        resolve({ status: 'passed', delayMs: Math.round(clock.getMonotonicTime() - postedAt) });
      };
      device.postProbeNotification();
    });
  }

  return {
    runSelfTest() {
      pendingResult ??= waitForProbe().finally(() => {
        pendingResult = null;
      });
      return pendingResult;
    },

    handleProbe() {
      onProbeReceived?.();
    },
  };
}
