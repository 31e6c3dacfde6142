import type { TFunction } from 'i18next';
import { formatList } from '@/lib/format/text';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { listPulses } from '@/lib/patterns/pulses';

const MAX_LISTED_APP_COUNT = 4;

/** To one decimal, and never zero. */
function roundToSeconds(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / 100)) / 10;
}

export function describeDuration(t: TFunction, durationMs: number): string {
  return t('patterns.seconds', { count: roundToSeconds(durationMs) });
}

/** "3 flashes" */
function describePulseCount(t: TFunction, pattern: ChannelPattern): string {
  return t(`patterns.pulses.${pattern.channel}`, { count: listPulses(pattern).length });
}

/** "3 flashes in 1.5 seconds" */
export function describePattern(t: TFunction, pattern: ChannelPattern): string {
  return t('patterns.pulses.summary', {
    pulses: describePulseCount(t, pattern),
    duration: describeDuration(t, pattern.durationMs),
  });
}

/** "3 flashes, 1.5 s" */
export function describePatternBriefly(t: TFunction, pattern: ChannelPattern): string {
  return t('patterns.pulses.brief', {
    pulses: describePulseCount(t, pattern),
    seconds: roundToSeconds(pattern.durationMs),
  });
}

/** "Chat and Mail", or "Chat, Mail, Bank and 5 other apps". */
export function describeApps(t: TFunction, labels: string[]): string {
  if (labels.length <= MAX_LISTED_APP_COUNT) return formatList(t, labels);
  const listedLabels = labels.slice(0, MAX_LISTED_APP_COUNT - 1);
  const others = t('patterns.otherApps', { count: labels.length - listedLabels.length });
  return formatList(t, [...listedLabels, others]);
}
