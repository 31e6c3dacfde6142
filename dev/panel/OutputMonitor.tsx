import type { ReactElement } from 'react';
import type { PlaybackRecord } from '@/dev/phone/player';
import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { CHANNELS, type Channel, type ChannelPattern } from '@/lib/patterns/channelPattern';
import { MAX_AMPLITUDE } from '@/lib/patterns/schema';
import type { PlaybackOutcome } from '@/ports/deviceEvent';
import { Group } from './controls';

const LANES: Record<Channel, { label: string; playingLabel: string; glyph: string }> = {
  flash: { label: 'Torch', playingLabel: 'Flashing', glyph: 'M14 2 5 14h6l-1 8 9-12h-6Z' },
  vibration: { label: 'Motor', playingLabel: 'Vibrating', glyph: 'M2 12h4l3-8 5 16 3-8h5' },
  sound: {
    label: 'Speaker',
    playingLabel: 'Sounding',
    glyph: 'M3 9v6h4l5 4V5L7 9Zm13 0a4 4 0 0 1 0 6m3-9a8 8 0 0 1 0 12',
  },
};

const OUTCOME_LABELS: Record<PlaybackOutcome, string> = {
  completed: 'Finished',
  stopped: 'Stopped',
  cameraInUse: 'Camera in use',
  torchInUse: 'Torch in use',
  noHardware: 'No hardware',
  muted: 'Muted',
  serviceStopped: 'Interrupted',
  failed: 'Failed',
};

function describeRecord(channel: Channel, record: PlaybackRecord | undefined): string {
  if (!record) return 'Off';
  if (record.outcome) return OUTCOME_LABELS[record.outcome];
  return record.startedAt === null ? 'Waiting' : LANES[channel].playingLabel;
}

function renderPulses({ segments, durationMs }: ChannelPattern): ReactElement[] {
  const pulses: ReactElement[] = [];
  for (let startMs = 0; startMs < durationMs && segments.length > 0;) {
    for (const { onMs, offMs, amplitude } of segments) {
      const style = {
        left: `${(startMs / durationMs) * 100}%`,
        width: `${(onMs / durationMs) * 100}%`,
        height: `${30 + (amplitude / MAX_AMPLITUDE) * 70}%`,
      };
      pulses.push(<i key={startMs} style={style} />);
      startMs += onMs + offMs;
    }
  }
  return pulses;
}

function Lane({ phone, channel }: { phone: SimulatedPhone; channel: Channel }): ReactElement {
  const record = phone.playbackHistory.findLast((candidate) => candidate.channel === channel);
  const isPlaying = phone.getPlayback(channel) !== null;
  const { label, glyph } = LANES[channel];
  return (
    <div className="panel-lane" data-channel={channel} data-playing={isPlaying}>
      <svg viewBox="0 0 24 24" aria-hidden>
        <path d={glyph} />
      </svg>
      <div>
        <strong>{label}</strong>
        <output aria-label={label}>{describeRecord(channel, record)}</output>
      </div>
      <div className="panel-track" key={record?.requestId}>
        {record && renderPulses(record.pattern)}
        {record && isPlaying && (
          <b style={{ animationDuration: `${record.pattern.durationMs}ms` }} />
        )}
      </div>
    </div>
  );
}

/** A playhead crosses each pattern. Nothing blinks, because flashing light can cause seizures. */
export function OutputMonitor({ phone }: { phone: SimulatedPhone }): ReactElement {
  return (
    <Group title="What the phone plays">
      {CHANNELS.map((channel) => (
        <Lane key={channel} phone={phone} channel={channel} />
      ))}
    </Group>
  );
}
