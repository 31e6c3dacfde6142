import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Channel } from '@/lib/patterns/channelPattern';
import { Icon, type IconName } from './Icon';

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  flash: 'flash',
  vibration: 'pulse',
  sound: 'volume-high',
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = SIZES.iconTile,
}: IconTileProps): ReactNode {
  const { foreground, background } = useTheme().colors.tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

export function ChannelIcon({ channel, size }: { channel: Channel; size?: number }): ReactNode {
  return <IconTile icon={CHANNEL_ICONS[channel]} tone={channel} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
