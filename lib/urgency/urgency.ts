import { z } from 'zod';

export const URGENCIES = ['low', 'normal', 'high', 'critical'] as const;
export const urgencySchema = z.enum(URGENCIES);
export type Urgency = z.infer<typeof urgencySchema>;

export function isLessUrgent(urgency: Urgency, other: Urgency): boolean {
  return URGENCIES.indexOf(urgency) < URGENCIES.indexOf(other);
}
