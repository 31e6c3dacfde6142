import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, goBack, Screen } from '@/components/ui';

/** For a route whose pattern or routing rule has been deleted. */
export function MissingScreen({ subject }: { subject: 'pattern' | 'routingRule' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.header')}>
      <EmptyState
        icon="search"
        title={t(`patterns.missing.${subject}.title`)}
        message={t(`patterns.missing.${subject}.message`)}
        action={{ label: t('patterns.missing.goBack'), onPress: goBack }}
      />
    </Screen>
  );
}
