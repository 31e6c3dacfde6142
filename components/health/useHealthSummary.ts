import type { Tone } from '@/constants/colors';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { HealthProblem } from '@/lib/health/schema';
import { findHealthProblem, getHealthStatus, type HealthStatus } from '@/lib/health/status';
import { selectHealthWarnings } from '@/store/health';
import { useRecentExitTime } from './useRecentExitTime';

export const STATUS_TONES: Record<HealthStatus, Tone> = {
  green: 'success',
  amber: 'warning',
  red: 'danger',
};

interface HealthSummary {
  status: HealthStatus;
  problem: HealthProblem | null;
  warningCount: number;
}

export function useHealthSummary(): HealthSummary {
  const now = useNow();
  const exitWarningCount = useRecentExitTime() === null ? 0 : 1;
  return {
    status: useAppSelector(({ health, device }) => getHealthStatus(health, device, now)),
    problem: useAppSelector(({ device }) => findHealthProblem(device)),
    warningCount: useAppSelector(selectHealthWarnings).length + exitWarningCount,
  };
}
