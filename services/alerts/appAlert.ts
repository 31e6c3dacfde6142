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
  isRinging: boolean;
  repeatsUntil?: number;
}

function getPriority({ appRule, urgency, isRinging }: AppAlertOptions): number {
  if (isCriticalAlert({ urgency, isCriticalApp: appRule.isCritical })) return PRIORITY.critical;
  return isRinging ? PRIORITY.ringing : PRIORITY.normal;
}

export function createAppAlert(options: AppAlertOptions): Alert {
  const { appRule, routingRule, settings, keyHash, isRinging, repeatsUntil } = options;
  return {
    sourceId: appRule.id,
    priority: getPriority(options),
    patterns: buildSignature(routingRule, settings),
    repeatsUntil,
    app: {
      rule: appRule,
      keyHash,
      isRinging,
      buildSubstitute: (channel) => buildChannelPattern(channel, routingRule, settings),
    },
  };
}
