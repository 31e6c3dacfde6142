import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, ListRow, Notice, Screen, SegmentedControl } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { HearingProfile } from '@/lib/hearing/schema';
import { ApplyBandButton } from './ApplyBandButton';
import { DeleteResultsMenu } from './DeleteResultsMenu';
import { HearingIntro } from './HearingIntro';
import { HearingResult } from './HearingResult';
import { MedicalNotice } from './MedicalNotice';

const SOURCES: HearingProfile['source'][] = ['calibration', 'audiogram'];

export function HearingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const now = useNow();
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
    if (result?.bestBand) return <ApplyBandButton profile={result} band={result.bestBand} />;
    return (
      <Button
        icon={isLocked ? 'lock-closed' : undefined}
        label={t(result ? `hearing.result.redo.${source}` : `hearing.intro.${source}.action`)}
        onPress={openEntry}
      />
    );
  }

  return (
    <Screen
      title={t('hearing.title')}
      headerAction={profile && <DeleteResultsMenu />}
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
          {result.bestBand && (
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
          )}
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
