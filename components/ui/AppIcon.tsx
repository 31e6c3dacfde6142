import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { useAppIconUri } from './useAppIconUri';

interface AppIconProps {
  packageName: string;
  size?: number;
}

function getShape(size: number): Pick<ViewStyle, 'width' | 'height' | 'borderRadius'> {
  return { width: size, height: size, borderRadius: size * 0.29 };
}

function InstalledAppIcon({ packageName, size }: Required<AppIconProps>): ReactNode {
  const { colors } = useTheme();
  const uri = useAppIconUri(packageName);
  const [hasFailed, setHasFailed] = useState(false);

  if (uri === undefined)
    return <View style={[getShape(size), { backgroundColor: colors.inset }]} />;
  if (uri === null || hasFailed) return <IconTile icon="apps" size={size} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      onError={() => setHasFailed(true)}
      style={getShape(size)}
    />
  );
}

export function AppIcon({ packageName, size = SIZES.appIcon }: AppIconProps): ReactNode {
  const { colors } = useTheme();
  if (packageName !== PHONE_CALLS_PACKAGE) {
    return <InstalledAppIcon key={packageName} packageName={packageName} size={size} />;
  }
  return (
    <View style={[styles.phoneCalls, getShape(size), { backgroundColor: colors.phoneCalls }]}>
      <Icon name="call" size={size / 2} color={colors.onHero} />
    </View>
  );
}

const styles = StyleSheet.create({
  phoneCalls: { alignItems: 'center', justifyContent: 'center' },
});
