import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignatureEditor } from '@/components/patterns/SignatureEditor';
import { SegmentedControl } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule } from '@/lib/routing/schema';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import { selectEffectiveRoutingRule } from '@/store/ruleSelectors';
import { InheritanceNotice } from './ContextInheritance';
import { LowImportanceOffer } from './LowImportanceOffer';
import { NeverMissOffer } from './NeverMiss';
import { RoutingSection } from './RoutingSection';
import { RuleSentence } from './RuleSentence';

/** The context tabs, and the app's alert in the selected context. */
export function ContextRouting({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const contexts = useAppSelector((state) => state.settings.contexts);
  // The first tab shows the routing rule that applies now.
  const initialContextId = useAppSelector(
    (state) =>
      selectEffectiveRoutingRule(state, appRule.id, state.currentSchedule.contextId)?.contextId,
  );
  const [contextId, setContextId] = useState(initialContextId ?? DEFAULT_CONTEXT_ID);
  const context =
    contexts.find(({ id }) => id === contextId) ?? contexts.find(({ isDefault }) => isDefault);
  const routingRule = useAppSelector((state) =>
    selectEffectiveRoutingRule(state, appRule.id, contextId),
  );
  if (!context || !routingRule) return null;

  const isInherited = routingRule.contextId !== context.id;
  const offersNeverMiss = appRule.packageName === PHONE_CALLS_PACKAGE && !appRule.isCritical;
  return (
    <>
      {contexts.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('rules.contexts.label')}
          options={contexts.map(({ id, name }) => ({ value: id, label: name }))}
          value={context.id}
          onChange={(id) => setContextId(id)}
        />
      )}
      <RuleSentence appRule={appRule} routingRule={routingRule} context={context} />
      {isInherited && <InheritanceNotice routingRule={routingRule} context={context} />}
      {offersNeverMiss && <NeverMissOffer appRule={appRule} />}
      <LowImportanceOffer appRule={appRule} routingRule={routingRule} />
      <SignatureEditor routingRule={routingRule} isReadOnly={isInherited} />
      <RoutingSection routingRule={routingRule} context={context} isInherited={isInherited} />
    </>
  );
}
