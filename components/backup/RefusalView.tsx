import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Footnote, ListRow, type IconName } from '@/components/ui';
import type { RecordName, Refusal } from '@/lib/backup/refusal';
import { describeRefusal } from './describeRefusal';

const RECORD_ICONS: Record<RecordName['kind'], IconName> = {
  app: 'apps',
  blinkPattern: 'flash',
  vibrationPattern: 'pulse',
  context: 'layers',
};

interface RefusalViewProps {
  fileName: string;
  refusal: Refusal;
}

export function RefusalView({ fileName, refusal }: RefusalViewProps): ReactNode {
  const { t } = useTranslation();
  const invalidValue = refusal.cause === 'invalidValue' ? refusal : null;
  const record = invalidValue?.record;
  return (
    <>
      <Banner tone="danger" {...describeRefusal(t, refusal)} />
      <Card>
        <ListRow icon="document-text" title={fileName} titleLineCount={2} />
        {record && (
          <ListRow
            icon={RECORD_ICONS[record.kind]}
            title={record.name}
            subtitle={t(`backup.refusal.records.${record.kind}`)}
          />
        )}
        {invalidValue && (
          <ListRow
            icon="locate"
            title={t('backup.refusal.location')}
            subtitle={invalidValue.location}
          />
        )}
      </Card>
      <Footnote message={t('backup.refusal.unchanged')} />
    </>
  );
}
