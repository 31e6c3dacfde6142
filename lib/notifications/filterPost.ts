import {
  getKnownCategory,
  getScoredCategory,
  HIGH_IMPORTANCE,
  isOngoingPost,
  isRingingPost,
  isStatusPost,
} from './classifyPost';
import type { IgnoreReason } from './ignoreReason';
import {
  getRemainingRingingMs,
  hasTextChanged,
  isRingingState,
  MAX_MESSAGE_ID_COUNT,
  MAX_RINGING_MS,
  type KeyState,
  type ShowingPost,
} from './keyState';
import { matchKeywords, type KeywordLists } from './keywords';
import { compareMessages, type MessageComparison } from './messages';
import type { PostedNotification } from './postedNotification';
import { getPostText, isEmptyText, splitLines, type PostText } from './postText';

const MIN_REPEAT_INTERVAL_MS = 5000;

export interface FilterInput {
  post: PostedNotification;
  previous: KeyState | undefined;
  keywordLists: KeywordLists;
  /** For a group summary: a child of its group is showing. */
  hasShowingChild: boolean;
  now: number;
}

export interface FilterResult {
  /** Null when the post is a new event. */
  ignoreReason: IgnoreReason | null;
  /** The keywords in the title and in the text that is new. */
  matches: KeywordLists;
  hasNewReply: boolean;
  state: KeyState;
}

interface PostAnalysis {
  text: PostText;
  messages: MessageComparison;
  matches: KeywordLists;
  /** Also those in lines that an earlier post listed. */
  allCriticalKeywords: string[];
}

function analyzePost({ post, previous, keywordLists }: FilterInput): PostAnalysis {
  const text = getPostText(post);
  const messages = compareMessages(post.messages, previous?.messageIds ?? []);
  if (messages.messageIds.length > 0) {
    const matches = matchKeywords(keywordLists, [text.title, ...messages.newTexts]);
    return { text, messages, matches, allCriticalKeywords: matches.criticalKeywords };
  }
  const { newLines, repeatedLines } = splitLines(text, previous?.text);
  const matches = matchKeywords(keywordLists, [text.title, text.text, text.bigText, ...newLines]);
  const repeatedKeywords =
    repeatedLines.length > 0 ? matchKeywords(keywordLists, repeatedLines).criticalKeywords : [];
  const allCriticalKeywords = [...new Set([...matches.criticalKeywords, ...repeatedKeywords])];
  return { text, messages, matches, allCriticalKeywords };
}

function isHighImportance(post: Pick<ShowingPost, 'category' | 'importance'>): boolean {
  return post.importance >= HIGH_IMPORTANCE && post.category !== 'call';
}

function hasBecomeProminent(post: PostedNotification, previous: ShowingPost | null): boolean {
  if (post.category === 'alarm' && previous?.category !== 'alarm') return true;
  return isHighImportance(post) && !(previous && isHighImportance(previous));
}

function isRepeatedEvent(post: PostedNotification, previous: ShowingPost, now: number): boolean {
  if (post.whenTime === previous.whenTime) return false;
  // The absolute value keeps a clock that was set back from suppressing events.
  return (
    previous.lastEventAt === null || Math.abs(now - previous.lastEventAt) >= MIN_REPEAT_INTERVAL_MS
  );
}

function hasNewCriticalKeyword(matches: KeywordLists, previous: ShowingPost | null): boolean {
  return matches.criticalKeywords.some((keyword) => !previous?.criticalKeywords.includes(keyword));
}

/** An alarm can stay insistent for hours, so its later readings must not count as reposts. */
function isNewRinging(
  { post, previous, now }: FilterInput,
  { text, matches }: PostAnalysis,
): boolean {
  if (!previous?.post || !isRingingState(previous)) return true;
  if (getScoredCategory(post) === 'call' || getRemainingRingingMs(previous.post, now) > 0)
    return false;
  if (hasNewCriticalKeyword(matches, previous.post)) return true;
  // A running timer changes the text every second, and is no new reading.
  return hasTextChanged(previous, text) && now - previous.post.postTime >= MAX_RINGING_MS;
}

/** The filter's rows, in order of precedence. docs/alerts.md lists them. */
function findIgnoreReason(input: FilterInput, analysis: PostAnalysis): IgnoreReason | null {
  const { post, previous, now } = input;
  const { text, messages, matches } = analysis;
  const previousPost = previous?.post ?? null;

  if (isRingingPost(post)) return isNewRinging(input, analysis) ? null : 'stillRinging';
  if (post.callType !== null) return 'callInProgress';
  if (isStatusPost(post)) return 'statusUpdate';
  if (post.isGroupSummary && input.hasShowingChild) return 'groupSummary';
  if (messages.messageIds.length > 0 && !post.isOngoing) {
    if (messages.newTexts.length > 0) return null;
    return messages.hasNewReply ? 'ownReply' : 'noNewMessage';
  }
  if (hasNewCriticalKeyword(matches, previousPost)) return null;
  if (isOngoingPost(post)) return hasBecomeProminent(post, previousPost) ? null : 'ongoing';
  if (!previous?.post) return null;
  if (post.isOnlyAlertOnce || isEmptyText(text)) return 'silentUpdate';
  if (hasTextChanged(previous, text)) return null;
  return isRepeatedEvent(post, previous.post, now) ? null : 'repost';
}

function createNextState(
  { post, previous, now }: FilterInput,
  { text, messages, allCriticalKeywords }: PostAnalysis,
  ignoreReason: IgnoreReason | null,
): KeyState {
  const previousPost = previous?.post ?? null;
  const isRinging = isRingingPost(post);
  const wasRinging = isRingingState(previous);
  const continuedPost = ignoreReason === null ? null : previousPost;
  // Later updates are compared with the last post that could have alerted.
  const keptPost = ignoreReason === 'silentUpdate' ? previousPost : null;
  const olderMessageIds = previous?.messageIds.filter((id) => !messages.messageIds.includes(id));
  return {
    updatedAt: now,
    messageIds: [...(olderMessageIds ?? []), ...messages.messageIds].slice(-MAX_MESSAGE_ID_COUNT),
    text: (keptPost && previous?.text) ?? text,
    parentGroupKey: post.isGroupSummary ? undefined : (post.groupKey ?? undefined),
    post: {
      postTime: post.postTime,
      whenTime: keptPost?.whenTime ?? post.whenTime,
      category: getKnownCategory(post),
      importance: post.importance,
      criticalKeywords:
        previousPost && isEmptyText(text) ? previousPost.criticalKeywords : allCriticalKeywords,
      lastEventAt: ignoreReason === null ? now : (previousPost?.lastEventAt ?? null),
      ringingSince: isRinging ? (continuedPost?.ringingSince ?? now) : null,
      pendingUrgency: isRinging === wasRinging ? (previousPost?.pendingUrgency ?? null) : null,
    },
  };
}

/** Decides whether a post is a new event, and returns its key's next state. */
export function filterPost(input: FilterInput): FilterResult {
  const analysis = analyzePost(input);
  const ignoreReason = findIgnoreReason(input, analysis);
  return {
    ignoreReason,
    matches: analysis.matches,
    hasNewReply: analysis.messages.hasNewReply,
    state: createNextState(input, analysis, ignoreReason),
  };
}

/** The state of a key whose post was handled earlier, or predates its rule. */
export function seedKeyState(input: FilterInput): KeyState {
  const hasText = input.previous?.text !== undefined;
  const isUnchanged = input.previous?.post?.postTime === input.post.postTime;
  if (input.previous && hasText && isUnchanged) return input.previous;
  return createNextState(input, analyzePost(input), 'repost');
}

/** An app posts a summary just before or after its children, so the filter waits for them. */
export function needsChildWait(post: PostedNotification): boolean {
  return (
    post.isGroupSummary && !isRingingPost(post) && post.callType === null && !isStatusPost(post)
  );
}
