import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/lib/patterns/channelPattern';

export function useHasHardware(channel: Channel): boolean {
  return useAppSelector(
    ({ device }) =>
      ({ flash: device.hasTorch, vibration: device.hasVibrator, sound: true })[channel],
  );
}
