import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Badge, Panel, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { HearingProfile } from '@/lib/hearing/schema';
import { AudiogramChart } from './AudiogramChart';

const WAVE = { width: 300, height: 96, pointCount: 300, cycleCount: 15 };

/** A sine wave that rises in pitch and fades, as the check's tones do. */
const WAVE_PATH = Array.from({ length: WAVE.pointCount + 1 }, (_, index) => {
  const progress = index / WAVE.pointCount;
  const phase = 2 * Math.PI * WAVE.cycleCount * (0.2 * progress + 0.8 * progress ** 2);
  const y = (WAVE.height / 2) * (1 - 0.92 * (1 - progress) * Math.sin(phase));
  return `${index === 0 ? 'M' : 'L'}${(progress * WAVE.width).toFixed(1)} ${y.toFixed(1)}`;
}).join('');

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
      {source === 'audiogram' && <AudiogramChart thresholds={[]} />}
    </>
  );
}

const styles = StyleSheet.create({
  wave: { height: WAVE.height, marginVertical: SPACING.lg },
  texts: { alignItems: 'flex-start', gap: 6 },
});
