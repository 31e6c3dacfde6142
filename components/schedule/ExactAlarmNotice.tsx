import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { PermissionNotice } from './PermissionNotice';

/** Place it below the controls: it can appear on a tap, and must not move them under the finger. */
export function ExactAlarmNotice(): ReactNode {
  const needsAlarm = useAppSelector((state) => state.currentSchedule.nextBoundaryAt !== null);
  return needsAlarm && <PermissionNotice permission="exactAlarms" />;
}
