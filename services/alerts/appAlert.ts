import { buildChannelPattern, buildSignature } from '@/lib/patterns/signature';
import { isCriticalAlert } from '@/lib/routing/decideAction';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import type { Settings } from '@/lib/settings/schema';
import type { Urgency } from '@/lib/urgency/urgency';
import { PRIORITY, type Alert } from '@/services/playback/alert';

interface AppAlertOptions {
  appRule: AppRule;
  routingRule: RoutingRule;
  settings: Settings;
  keyHash: string;
  urgency: Urgency;
  /** For a ringing post, the monotonic time at which its ringing ends at the latest. */
  ringsUntil?: number;
}

function getPriority({ appRule, urgency, ringsUntil }: AppAlertOptions): number {
  if (isCriticalAlert({ urgency, isCriticalApp: appRule.isCritical })) return PRIORITY.critical;
  return ringsUntil === undefined ? PRIORITY.normal : PRIORITY.ringing;
}

export function createAppAlert(options: AppAlertOptions): Alert {
  const { appRule, routingRule, settings, keyHash, ringsUntil } = options;
  return {
    sourceId: appRule.id,
    priority: getPriority(options),
    patterns: buildSignature(routingRule, settings),
    repeatsUntil: appRule.repeatsWhileRinging ? ringsUntil : undefined,
    app: {
      rule: appRule,
      keyHash,
      isRinging: ringsUntil !== undefined,
      buildSubstitute: (channel) => buildChannelPattern(channel, routingRule, settings),
    },
  };
}
