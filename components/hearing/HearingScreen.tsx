import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  ListRow,
  Notice,
  OverflowMenu,
  Screen,
  SegmentedControl,
  showToast,
} from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { HearingProfile } from '@/lib/hearing/schema';
import { settingsActions } from '@/store/settings';
import { HearingIntro } from './HearingIntro';
import { HearingResult } from './HearingResult';
import { MedicalNotice } from './MedicalNotice';
import { useApplyBand } from './useApplyBand';

const SOURCES: HearingProfile['source'][] = ['calibration', 'audiogram'];

function DeleteMenu(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  async function deleteProfile(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('hearing.result.deleteTitle'),
      message: t('hearing.result.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(settingsActions.hearingProfileDeleted());
    showToast({ message: t('hearing.result.deleted') });
  }

  const label = t('hearing.result.delete');
  return (
    <OverflowMenu
      items={[{ label, icon: 'trash-outline', isDestructive: true, onPress: deleteProfile }]}
    />
  );
}

export function HearingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const now = useNow();
  const applyBand = useApplyBand();
  const audiogramGate = usePremiumGate('audiogram');
  const profile = useAppSelector((state) => state.settings.hearingProfile);
  const [source, setSource] = useState(profile?.source ?? 'calibration');
  const result = profile?.source === source ? profile : null;
  const isLocked = source === 'audiogram' && audiogramGate.isLocked;

  function openEntry(): void {
    if (source === 'calibration') router.navigate('/hearing/check');
    else audiogramGate.runIfAllowed(() => router.navigate('/hearing/audiogram'));
  }

  function renderFooter(): ReactNode {
    if (!result) {
      const icon = isLocked ? 'lock-closed' : undefined;
      return <Button icon={icon} label={t(`hearing.intro.${source}.action`)} onPress={openEntry} />;
    }
    const { bestBand } = result;
    return (
      bestBand && (
        <Button label={t('hearing.apply.action')} onPress={() => applyBand(result, bestBand)} />
      )
    );
  }

  return (
    <Screen
      title={t('hearing.title')}
      headerAction={profile && <DeleteMenu />}
      footer={renderFooter()}
    >
      <SegmentedControl
        accessibilityLabel={t('hearing.tabs.label')}
        options={SOURCES.map((value) => ({ value, label: t(`hearing.tabs.${value}`) }))}
        value={source}
        onChange={(value) => setSource(value)}
      />
      {result ? (
        <>
          <HearingResult profile={result} />
          <MedicalNotice />
          <Card>
            <ListRow
              icon={source === 'audiogram' ? 'create' : 'refresh'}
              title={t(`hearing.result.redo.${source}`)}
              subtitle={t(`hearing.result.date.${source}`, {
                date: formatDate(result.createdAt, now),
              })}
              badge={isLocked && <Badge icon="lock-closed" label={t('common.premium')} />}
              onPress={openEntry}
            />
          </Card>
        </>
      ) : (
        <>
          <HearingIntro source={source} isLocked={isLocked} />
          {profile?.bestBand && <Notice message={t(`hearing.intro.inUse.${profile.source}`)} />}
          <MedicalNotice />
        </>
      )}
    </Screen>
  );
}
