import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card, Notice, SwitchRow } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { CHANNELS } from '@/lib/patterns/channelPattern';
import { buildSignature } from '@/lib/patterns/signature';
import { listAppsWithSameSignature } from '@/lib/patterns/usage';
import type { RoutingRule } from '@/lib/routing/schema';
import { selectEffectiveRoutingRule } from '@/store/ruleSelectors';
import { settingsActions } from '@/store/settings';
import { AlarmVolumeNotice } from './AlarmVolumeNotice';
import { ChannelRow } from './ChannelRow';
import { describeApps } from './describePattern';
import { getBlinkName } from './describeSignature';
import { SignatureCard } from './SignatureCard';
import { useStopTestOnLeave } from './usePatternTest';

function SameSignatureNotice({ routingRule }: { routingRule: RoutingRule }): ReactNode {
  const { t } = useTranslation();
  const settings = useAppSelector((state) => state.settings);
  const contextRules = useAppSelector(
    (state) =>
      state.settings.appRules.flatMap(
        ({ id }) => selectEffectiveRoutingRule(state, id, routingRule.contextId) ?? [],
      ),
    shallowEqual,
  );
  const labels = useMemo(
    () => listAppsWithSameSignature(routingRule, contextRules, settings),
    [routingRule, contextRules, settings],
  );
  if (labels.length === 0) return null;
  return (
    <Notice
      icon="copy"
      title={t('patterns.signature.sameTitle', { apps: describeApps(t, labels) })}
      message={t('patterns.signature.sameMessage')}
    />
  );
}

interface SignatureEditorProps {
  routingRule: RoutingRule;
  /** For a context that inherits the Default context's rule: tests work, edits do not. */
  isReadOnly?: boolean;
}

export function SignatureEditor({
  routingRule,
  isReadOnly = false,
}: SignatureEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { playback } = useRuntime().services;
  useStopTestOnLeave();
  // An edit or another context's tab can remove the button that would stop a test.
  useEffect(() => () => playback.stopTest(), [playback, routingRule]);
  const { id, flashOn, vibrateOn, soundOn, followsBlinkRhythm } = routingRule;
  const canFollowBlink = followsBlinkRhythm || (flashOn && (vibrateOn || soundOn));

  return (
    <View style={styles.editor}>
      <SignatureCard testId={id} patterns={buildSignature(routingRule, settings)} />
      <Card>
        {CHANNELS.map((channel) => (
          <ChannelRow
            key={channel}
            channel={channel}
            routingRule={routingRule}
            isReadOnly={isReadOnly}
          />
        ))}
        {canFollowBlink && (
          <SwitchRow
            icon="link"
            title={t('patterns.signature.follow')}
            subtitle={t('patterns.signature.followHint', {
              name: getBlinkName(t, routingRule, settings),
            })}
            isOn={followsBlinkRhythm}
            isDisabled={isReadOnly}
            onChange={(isOn) =>
              dispatch(
                settingsActions.routingRuleChanged({ id, changes: { followsBlinkRhythm: isOn } }),
              )
            }
          />
        )}
      </Card>
      {soundOn && <AlarmVolumeNotice />}
      <SameSignatureNotice routingRule={routingRule} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md },
});
