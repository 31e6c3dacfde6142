import { Fragment, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeSignature } from '@/components/patterns/describeSignature';
import { Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import type { Context } from '@/lib/schedule/schema';

// Names are passed as props, not interpolated, because Trans would read a "<" in them as markup.
function PlainText({ text }: { text: string }): ReactNode {
  return text;
}

function StrongText({ text }: { text: string }): ReactNode {
  return (
    <Text variant="sentenceStrong" color={useTheme().colors.primary}>
      {text}
    </Text>
  );
}

function ActionList({ actions }: { actions: string[] }): ReactNode {
  const { t } = useTranslation();
  if (actions.length === 0) return <StrongText text={t('rules.sentence.silent')} />;
  return actions.map((action, index) => (
    <Fragment key={action}>
      {index > 0 &&
        t(`rules.sentence.${index === actions.length - 1 ? 'lastSeparator' : 'separator'}`)}
      <StrongText text={action} />
    </Fragment>
  ));
}

interface RuleSentenceProps {
  appRule: AppRule;
  routingRule: RoutingRule;
  context: Context;
}

export function RuleSentence({ appRule, routingRule, context }: RuleSentenceProps): ReactNode {
  const { t } = useTranslation();
  const settings = useAppSelector((state) => state.settings);
  const defaultForm = settings.contexts.length > 1 ? 'default' : 'only';
  return (
    <Text variant="sentence" style={styles.sentence}>
      <Trans
        i18nKey={`rules.sentence.${context.isDefault ? defaultForm : 'context'}`}
        components={{
          app: <PlainText text={appRule.label} />,
          context: <StrongText text={context.name} />,
          actions: <ActionList actions={describeSignature(t, routingRule, settings)} />,
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  sentence: { margin: SPACING.xs },
});
