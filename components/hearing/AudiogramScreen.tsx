import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Footnote, goBack, Screen, showToast, Text } from '@/components/ui';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import {
  createAudiogramCells,
  readAudiogramCells,
  type AudiogramCell,
} from '@/lib/hearing/audiogramForm';
import { createHearingProfile } from '@/lib/hearing/bestBand';
import { settingsActions } from '@/store/settings';
import { AudiogramChart } from './AudiogramChart';
import { AudiogramGrid, describeCellError } from './AudiogramGrid';
import { MedicalNotice } from './MedicalNotice';

function AudiogramEditor(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime().ports;
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => state.settings.hearingProfile);
  const initialCells = createAudiogramCells(
    profile?.source === 'audiogram' ? profile.thresholds : [],
  );
  const [cells, setCells] = useState(initialCells);
  const { thresholds, invalidCells } = readAudiogramCells(cells);
  const { allowLeaving } = useUnsavedChangesGuard(
    cells.some(({ text }, index) => text !== initialCells[index]?.text),
  );

  function changeCell({ ear, hz }: AudiogramCell, text: string): void {
    setCells((previous) =>
      previous.map((cell) => (cell.ear === ear && cell.hz === hz ? { ...cell, text } : cell)),
    );
  }

  function findProblem(): string | null {
    if (invalidCells[0]) return describeCellError(t, invalidCells[0]);
    return thresholds.length === 0 ? t('hearing.audiogram.emptyError') : null;
  }

  function saveAudiogram(): void {
    const problem = findProblem();
    if (problem !== null) {
      showToast({ message: problem, tone: 'danger' });
      return;
    }
    const fields = { id: nanoid(), thresholds, createdAt: clock.getTime() };
    dispatch(
      settingsActions.hearingProfileSaved(createHearingProfile({ ...fields, source: 'audiogram' })),
    );
    showToast({ message: t('hearing.audiogram.saved') });
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t('hearing.audiogram.title')}
      footer={<Button label={t('common.save')} onPress={saveAudiogram} />}
    >
      <Text variant="secondary">{t('hearing.audiogram.instructions')}</Text>
      <AudiogramGrid
        cells={cells}
        // A lone minus sign is a negative number that is still being typed.
        invalidCells={invalidCells.filter(({ text }) => text !== '-')}
        onChange={changeCell}
      />
      <AudiogramChart thresholds={thresholds} />
      {profile?.source === 'calibration' && (
        <Footnote icon="swap-horizontal" message={t('hearing.audiogram.replacesCalibration')} />
      )}
      <MedicalNotice />
    </Screen>
  );
}

export function AudiogramScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openPremium } = usePremiumGate('audiogram');
  if (!isLocked) return <AudiogramEditor />;
  return (
    <Screen title={t('hearing.audiogram.title')}>
      <EmptyState
        icon="lock-closed"
        title={t('hearing.audiogram.lockedTitle')}
        message={t('hearing.audiogram.lockedMessage')}
        action={{
          label: t('hearing.audiogram.lockedAction'),
          onPress: openPremium,
        }}
      />
    </Screen>
  );
}
