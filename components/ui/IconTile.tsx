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
  /** `hero` is for a tile on the hero panel. */
  tone?: Tone | 'hero';
  size?: number;
}

export function getTileShape(size: number): Record<'width' | 'height' | 'borderRadius', number> {
  return { width: size, height: size, borderRadius: size * 0.29 };
}

export function IconTile({
  icon,
  tone = 'primary',
  size = SIZES.iconTile,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } =
    tone === 'hero' ? { foreground: colors.hero, background: colors.onHero } : colors.tones[tone];
  return (
    <View style={[styles.tile, getTileShape(size), { backgroundColor: background }]}>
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
