import { useAppSelector } from '@/hooks/useStore';
import type { Band } from '@/lib/hearing/bands';
import type { HearingProfile } from '@/lib/hearing/schema';
import { getTone } from '@/lib/patterns/lookup';
import { resolveBand } from '@/lib/patterns/tone';

/** True if `profile` is the stored one and every routing rule's tone plays in `band`. */
export function useIsBandInUse(profile: HearingProfile, band: Band): boolean {
  return useAppSelector(({ settings }) => {
    const { routingRules, hearingProfile } = settings;
    if (hearingProfile?.id !== profile.id) return false;
    if (routingRules.length === 0) return band === profile.bestBand;
    return routingRules.every(
      ({ toneId }) => resolveBand(getTone(toneId, settings), hearingProfile) === band,
    );
  });
}
