import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Panel, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { NotificationEvent } from '@/lib/activity/schema';
import type { ScorePart } from '@/lib/urgency/schema';
import { MIN_SCORES, sumPoints } from '@/lib/urgency/score';

const BAR_WIDTH = { min: 3, max: 72 } as const;
const DEFAULT_IMPORTANCE = 3;
const NAMED_CATEGORIES = [
  'call',
  'missed_call',
  'alarm',
  'msg',
  'email',
  'event',
  'reminder',
  'promo',
  'recommendation',
] as const;

function describeImportance(t: TFunction, importance: number): string {
  if (importance === DEFAULT_IMPORTANCE) return t('activity.score.importance.normal');
  return t(`activity.score.importance.${importance < DEFAULT_IMPORTANCE ? 'low' : 'high'}`);
}

function describePart(t: TFunction, part: ScorePart, event: NotificationEvent): string {
  switch (part.kind) {
    case 'category': {
      const category = NAMED_CATEGORIES.find((name) => name === event.category);
      return t(`activity.score.categories.${category ?? 'other'}`);
    }
    case 'importance':
      return describeImportance(t, event.importance);
    case 'keyword':
      return t('activity.score.keyword', { keyword: part.keyword ?? '' });
    case 'hour':
      return t(`activity.score.hours.${event.hourBucket}`);
    default:
      return t(`activity.score.${part.kind}`);
  }
}

/** "1.6", "2.0", "−0.25" or "0". It never rounds, because that could cross a band's limit. */
function formatScore(score: number): string {
  if (score === 0) return '0';
  return (Number.isInteger(score) ? score.toFixed(1) : String(score)).replace('-', '−');
}

interface PartRowProps {
  label: string;
  points: number;
  maxPoints: number;
}

function PartRow({ label, points, maxPoints }: PartRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const bar = {
    width: Math.max(BAR_WIDTH.min, (BAR_WIDTH.max * Math.abs(points)) / maxPoints),
    backgroundColor: points < 0 ? colors.tones.danger.foreground : colors.primary,
  };
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" color={colors.text} style={styles.label}>
        {label}
      </Text>
      {!isLargeText && <View style={[styles.bar, bar]} />}
      <Text variant="label" style={styles.points}>
        {`${points > 0 ? '+' : ''}${formatScore(points)}`}
      </Text>
    </View>
  );
}

export function ScoreBreakdown({ event }: { event: NotificationEvent }): ReactNode {
  const { t } = useTranslation();
  const parts = event.scoreParts.filter(({ kind, points }) => kind !== 'category' || points !== 0);
  const score = sumPoints(parts);
  const maxPoints = Math.max(1, ...parts.map(({ points }) => Math.abs(points)));
  const explanation = event.hasCriticalKeyword
    ? t('activity.score.criticalKeyword')
    : t(`activity.score.bands.${event.urgency}`, MIN_SCORES);
  return (
    <Panel style={styles.panel}>
      {parts.map((part, index) => (
        <PartRow
          key={index}
          label={describePart(t, part, event)}
          points={part.points}
          maxPoints={maxPoints}
        />
      ))}
      <Divider />
      <View accessible style={styles.row}>
        <Text variant="secondary" style={styles.label}>
          <Text variant="label">{t('activity.score.total')}</Text> · {explanation}
        </Text>
        <Text variant="label" style={styles.points}>
          {formatScore(score)}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  bar: { height: 8, borderRadius: RADIUS.full },
  points: { minWidth: 36, textAlign: 'right' },
});
