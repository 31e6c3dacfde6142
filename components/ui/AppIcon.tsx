import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import { Icon } from './Icon';
import { getTileShape, IconTile } from './IconTile';
import { useAppIconUri } from './useAppIconUri';

interface AppIconProps {
  packageName: string;
  size?: number;
}

function InstalledAppIcon({ packageName, size }: Required<AppIconProps>): ReactNode {
  const { colors } = useTheme();
  const uri = useAppIconUri(packageName);
  const [hasFailed, setHasFailed] = useState(false);

  if (uri === undefined) {
    return <View style={[getTileShape(size), { backgroundColor: colors.inset }]} />;
  }
  if (uri === null || hasFailed) return <IconTile icon="apps" size={size} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      onError={() => setHasFailed(true)}
      style={getTileShape(size)}
    />
  );
}

export function AppIcon({ packageName, size = SIZES.appIcon }: AppIconProps): ReactNode {
  const { colors } = useTheme();
  if (packageName !== PHONE_CALLS_PACKAGE) {
    return <InstalledAppIcon key={packageName} packageName={packageName} size={size} />;
  }
  return (
    <View style={[styles.phoneCalls, getTileShape(size), { backgroundColor: colors.phoneCalls }]}>
      <Icon name="call" size={size / 2} color={colors.onHero} />
    </View>
  );
}

const styles = StyleSheet.create({
  phoneCalls: { alignItems: 'center', justifyContent: 'center' },
});
