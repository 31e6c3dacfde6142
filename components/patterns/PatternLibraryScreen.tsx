import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Screen, SegmentedControl } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import {
  listAppsUsingPattern,
  PATTERN_CHANNELS,
  PATTERN_KINDS,
  type PatternKind,
} from '@/lib/patterns/usage';
import { HardwareNotice } from './HardwareNotice';
import { PatternList } from './PatternList';
import { useStopTestOnLeave } from './usePatternTest';

export function PatternLibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime().services;
  const settings = useAppSelector((state) => state.settings);
  const [kind, setKind] = useState<PatternKind>('blink');
  useStopTestOnLeave();

  function showKind(nextKind: PatternKind): void {
    playback.stopTest();
    setKind(nextKind);
  }

  function appendUsage(subtitle: string, id: string): string {
    const labels = listAppsUsingPattern(settings, { kind, id });
    const [app] = labels;
    if (app === undefined) return subtitle;
    return `${subtitle}\n${t('patterns.library.usedBy', { app, count: labels.length })}`;
  }

  return (
    <Screen
      title={t('patterns.library.title')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('patterns.library.create')}
          onPress={() => router.navigate(`/patterns/${kind}/new`)}
        />
      }
    >
      <PatternList
        kind={kind}
        emptyMessage={t(`patterns.library.empty.${kind}`)}
        header={
          <>
            <SegmentedControl
              accessibilityLabel={t('patterns.library.kind')}
              options={PATTERN_KINDS.map((value) => ({
                value,
                label: t(`common.channels.${PATTERN_CHANNELS[value]}`),
              }))}
              value={kind}
              onChange={showKind}
            />
            <HardwareNotice kind={kind} />
          </>
        }
        renderRow={({ id }, rowProps) => (
          <ListRow
            {...rowProps}
            subtitle={appendUsage(rowProps.subtitle, id)}
            onPress={() => router.navigate(`/patterns/${kind}/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
