import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppSelector } from '@/hooks/useStore';
import { selectAllowance } from '@/store/allowance';

/** Shows a free user how many of the free apps are in use. */
export function AllowanceCard(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openPremium } = usePremiumGate('appRule');
  const limit = useAppSelector((state) => selectAllowance(state).appRuleLimit);
  const used = useAppSelector((state) => state.settings.appRules.length);
  if (limit === null) return null;

  return (
    <Card>
      <ListRow
        icon={isLocked ? 'lock-closed' : 'sparkles'}
        title={
          used > limit
            ? t('home.allowanceExceeded', { used, limit })
            : t('home.allowance', { used, limit })
        }
        subtitle={t(isLocked ? 'home.allowanceReached' : 'home.allowanceLeft')}
        onPress={openPremium}
      />
    </Card>
  );
}
