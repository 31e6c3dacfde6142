import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel, PillButton, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { NowStats } from './NowStats';
import { QuietControls } from './QuietControls';
import { SwitchContextSheet } from './SwitchContextSheet';
import { useUpcomingFormat } from './useUpcomingFormat';

export function NowCard(): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { formatUpcomingTime } = useUpcomingFormat();
  const [isSwitching, setIsSwitching] = useState(false);
  const { contextId, contextCause, contextEndsAt } = useAppSelector(
    (state) => state.currentSchedule,
  );
  const contextName = useAppSelector(
    (state) => state.settings.contexts.find(({ id }) => id === contextId)?.name,
  );
  const cause =
    contextEndsAt === null
      ? t(`schedule.now.cause.${contextCause}`)
      : t(`schedule.now.causeWithEnd.${contextCause}`, { time: formatUpcomingTime(contextEndsAt) });

  return (
    <Panel tone="hero">
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={isLargeText ? styles.stackedTexts : styles.texts}>
          <Text variant="secondary" color={colors.onHeroSecondary}>
            {t('schedule.now.heading')}
          </Text>
          <Text variant={isLargeText ? 'heading' : 'title'} role="heading" color={colors.onHero}>
            {contextName}
          </Text>
          <Text variant="secondary" color={colors.onHeroSecondary}>
            {cause}
          </Text>
        </View>
        <PillButton
          variant="hero"
          icon="swap-horizontal"
          label={t('schedule.now.switch')}
          accessibilityLabel={t('schedule.now.switchLabel')}
          onPress={() => setIsSwitching(true)}
        />
      </View>
      <View style={[styles.divider, { backgroundColor: colors.heroDivider }]} />
      <NowStats />
      <QuietControls />
      {isSwitching && <SwitchContextSheet onClose={() => setIsSwitching(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedHeader: { alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  divider: { height: 1 },
});
