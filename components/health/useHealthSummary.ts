import type { Tone } from '@/constants/colors';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { HealthProblem } from '@/lib/health/schema';
import { findHealthProblem, getHealthStatus, type HealthStatus } from '@/lib/health/status';
import type { HealthWarning } from '@/lib/health/warnings';
import { selectHealthWarnings } from '@/store/health';

export const STATUS_TONES: Record<HealthStatus, Tone> = {
  green: 'success',
  amber: 'warning',
  red: 'danger',
};

interface HealthSummary {
  status: HealthStatus;
  problem: HealthProblem | null;
  warnings: HealthWarning[];
}

export function useHealthSummary(): HealthSummary {
  const now = useNow();
  return {
    status: useAppSelector(({ health, device }) => getHealthStatus(health, device, now)),
    problem: useAppSelector(({ device }) => findHealthProblem(device)),
    warnings: useAppSelector(selectHealthWarnings),
  };
}
