import type { ReactNode } from 'react';
import { IconTile, type IconName } from '@/components/ui';
import { CONTEXT_TONES } from '@/constants/colors';
import type { Context } from '@/lib/schedule/schema';

function getIconName(context: Context): IconName {
  if (context.isDefault) return 'home';
  if (context.quietHoursMode === 'always') return 'moon';
  if (context.timeTriggers.length > 0) return 'time';
  return context.calendarKeywords.length > 0 ? 'calendar' : 'hand-left';
}

export function ContextIcon({ context }: { context: Context }): ReactNode {
  return <IconTile icon={getIconName(context)} tone={CONTEXT_TONES[context.colour]} />;
}
