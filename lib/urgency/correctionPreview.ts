import type { NotificationEvent } from '@/lib/activity/schema';
import { isMutedByKeywords, type KeywordLists } from '@/lib/notifications/keywords';
import { decideAction, isCriticalAlert, type Decision } from '@/lib/routing/decideAction';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import type { ClassifierWeight } from './schema';
import {
  createWeightChanges,
  scoreUrgency,
  type UrgencyFeatures,
  type UrgencyScore,
} from './score';
import { isLessUrgent, type Urgency } from './urgency';
import { applyWeightChanges, indexWeights, type WeightChange } from './weights';

/** A change of settings that gives the user what one correction cannot. */
export type CorrectionFix =
  | { kind: 'markCritical'; appRuleId: string }
  | { kind: 'lowerMinimum'; routingRuleId: string; minUrgency: Urgency };

/** What a similar notification will do after the correction, in the same context. */
export interface CorrectionPreview {
  urgency: Urgency;
  /** Outside quiet hours and cooldown: fired, or silenced with its reason. */
  decision: Decision;
  passesQuietHours: boolean;
  /**
   * Why `urgency` differs from the user's choice: a critical keyword forces it, it cannot go below
   * normal, or one correction moves the score by a fixed step. Null when it does not differ.
   */
  shortfall: 'criticalKeyword' | 'floor' | 'step' | null;
  fixes: CorrectionFix[];
  /** Empty when the event would already score in the chosen band. */
  weightChanges: WeightChange[];
}

export interface CorrectionInput {
  event: NotificationEvent;
  target: Urgency;
  appRule: AppRule;
  routingRule: RoutingRule;
  weights: readonly ClassifierWeight[];
}

/** The event's keywords that the rule still has, under their current kinds. */
function findCurrentMatches({ event, appRule }: CorrectionInput): KeywordLists {
  const isMatched = (keyword: string): boolean => event.matchedKeywords.includes(keyword);
  return {
    keywords: appRule.keywords.filter(isMatched),
    criticalKeywords: appRule.criticalKeywords.filter(isMatched),
    muteKeywords: appRule.muteKeywords.filter(isMatched),
  };
}

function findShortfall(
  features: UrgencyFeatures,
  { urgency, parts }: UrgencyScore,
  target: Urgency,
): CorrectionPreview['shortfall'] {
  if (urgency === target) return null;
  if (features.hasCriticalKeyword) return 'criticalKeyword';
  return target === 'low' && parts.some(({ kind }) => kind === 'floor') ? 'floor' : 'step';
}

function listFixes(
  { event, target, appRule, routingRule }: CorrectionInput,
  urgency: Urgency,
  decision: Decision,
): CorrectionFix[] {
  const fixes: CorrectionFix[] = [];
  const expectsAlert =
    isLessUrgent(event.urgency, target) || !isLessUrgent(target, routingRule.minUrgency);
  if (target === 'critical' && !isCriticalAlert({ urgency, isCriticalApp: appRule.isCritical })) {
    fixes.push({ kind: 'markCritical', appRuleId: appRule.id });
  }
  if (expectsAlert && decision.reason === 'belowMinUrgency') {
    fixes.push({ kind: 'lowerMinimum', routingRuleId: routingRule.id, minUrgency: urgency });
  }
  return fixes;
}

export function createCorrectionPreview(input: CorrectionInput): CorrectionPreview {
  const { event, target, appRule, routingRule, weights } = input;
  const matches = findCurrentMatches(input);
  const features: UrgencyFeatures = {
    ...event,
    isCriticalApp: appRule.isCritical,
    keywords: matches.keywords,
    hasCriticalKeyword: matches.criticalKeywords.length > 0,
  };
  const weightChanges = createWeightChanges(features, indexWeights(weights), target);
  const score = scoreUrgency(features, indexWeights(applyWeightChanges(weights, weightChanges, 1)));
  const alert = { ...features, urgency: score.urgency };
  const decision = decideAction({
    ...alert,
    routingRule,
    isMutedByKeyword: isMutedByKeywords(matches),
    holdReason: null,
    cooldownUrgency: null,
  });
  return {
    urgency: score.urgency,
    decision,
    passesQuietHours: decision.action === 'fired' && isCriticalAlert(alert),
    shortfall: findShortfall(features, score, target),
    fixes: listFixes(input, score.urgency, decision),
    weightChanges,
  };
}
