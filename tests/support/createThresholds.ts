import { TEST_FREQUENCIES_HZ, type Ear, type Threshold } from '@/lib/hearing/schema';

/** `levels` starts at 250 Hz; null is a blank cell. */
export function createThresholds(ear: Ear, levels: (Threshold['dbHL'] | null)[]): Threshold[] {
  return TEST_FREQUENCIES_HZ.flatMap((hz, index) => {
    const dbHL = levels[index] ?? null;
    return dbHL === null ? [] : [{ ear, hz, dbHL }];
  });
}
