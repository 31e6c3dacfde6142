import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Badge, Card, ListRow, Panel, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { HearingProfile } from '@/lib/hearing/schema';
import { AudiogramChart } from './AudiogramChart';
import { buildWavePath } from './buildWavePath';

const WAVE = { width: 300, height: 96 };

/** A sine wave that rises in pitch and fades, as the check's tones do. */
const WAVE_PATH = buildWavePath({
  ...WAVE,
  getValue(position) {
    const elapsedCycles = 3 * position + 12 * position ** 2;
    return 0.92 * (1 - position) * Math.sin(2 * Math.PI * elapsedCycles);
  },
});

const FACTS = [
  { name: 'duration', icon: 'timer' },
  { name: 'effect', icon: 'musical-note' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

interface HearingIntroProps {
  source: HearingProfile['source'];
  isLocked: boolean;
}

/** What a tab shows before it has a result. */
export function HearingIntro({ source, isLocked }: HearingIntroProps): ReactNode {
  const { t } = useTranslation();
  const { foreground } = useTheme().colors.tones.sound;
  return (
    <>
      <Panel tone="sound">
        {source === 'calibration' && (
          <View aria-hidden style={styles.wave}>
            <Svg width="100%" height="100%" viewBox={`-2 0 ${WAVE.width + 4} ${WAVE.height}`}>
              <Path
                d={WAVE_PATH}
                stroke={foreground}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
                fill="none"
              />
            </Svg>
          </View>
        )}
        <View style={styles.texts}>
          {isLocked && <Badge isFilled icon="lock-closed" label={t('common.premium')} />}
          <Text variant="heading" role="heading">
            {t(`hearing.intro.${source}.title`)}
          </Text>
          <Text>{t(`hearing.intro.${source}.message`)}</Text>
        </View>
      </Panel>
      {source === 'audiogram' ? (
        <AudiogramChart thresholds={[]} />
      ) : (
        <Card>
          {FACTS.map(({ name, icon }) => (
            <ListRow key={name} icon={icon} tone="sound" title={t(`hearing.intro.facts.${name}`)} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wave: { height: WAVE.height, marginVertical: SPACING.xs },
  texts: { alignItems: 'flex-start', gap: 6 },
});
