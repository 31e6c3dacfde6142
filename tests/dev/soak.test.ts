import { listViolations, runSoak } from '@/dev/soak/runSoak';

test.each([1, 2])('three simulated days with seed %d lose and repeat no alert', async (seed) => {
  const report = await runSoak(seed, 3);

  expect(listViolations(report)).toEqual([]);
  expect(Math.min(report.criticalEventCount, report.heldCount)).toBeGreaterThan(100);
});
