import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '@/lib/schedule/interval';
import { urgencySchema } from '@/lib/urgency/urgency';
import { getTextChecksum, isSameText, type PostText } from './postText';

export const MAX_RINGING_MS = 2 * MINUTE_MS;
/** Apps cancel and repost chats, so a removed key's message ids are kept this long. */
const MESSAGE_RETENTION_MS = DAY_MS;
/** Twice the 25 messages that Android keeps in one notification. */
export const MAX_MESSAGE_ID_COUNT = 50;

const showingPostSchema = z.object({
  postTime: z.number(),
  whenTime: z.number(),
  category: z.string().nullable(),
  importance: z.number(),
  /** The user's critical keywords that the post matched. */
  criticalKeywords: z.array(z.string()),
  lastEventAt: z.number().nullable(),
  /** When the key started ringing; null while it is not ringing. */
  ringingSince: z.number().nullable(),
  /** The urgency of the key's alert while it rings or waits its turn: a restart resumes it. */
  pendingUrgency: urgencySchema.nullable(),
});
export type ShowingPost = z.infer<typeof showingPostSchema>;

/** The stored part of a notification key's state. It holds nothing that the app wrote. */
export const storedKeyStateSchema = z.object({
  updatedAt: z.number(),
  messageIds: z.array(z.string()),
  /** Stands in for `KeyState.text` until a post supplies the text again. */
  textChecksum: z.int().optional(),
  /** Null after the notification's removal. */
  post: showingPostSchema.nullable(),
});
export type StoredKeyState = z.infer<typeof storedKeyStateSchema>;

/** `text` and `parentGroupKey` are never stored; after a restart, the replay supplies them. */
export interface KeyState extends StoredKeyState {
  text?: PostText;
  /** The group of a child notification. */
  parentGroupKey?: string;
}

export function toStoredKeyState(state: KeyState): StoredKeyState {
  const { updatedAt, messageIds, post, text } = state;
  const textChecksum = text ? getTextChecksum(text) : state.textChecksum;
  return { updatedAt, messageIds, textChecksum, post };
}

export function hasTextChanged(previous: KeyState, text: PostText): boolean {
  if (previous.text) return !isSameText(previous.text, text);
  return previous.textChecksum !== getTextChecksum(text);
}

/** The state that outlives a removal, or null when nothing does. */
export function toRemovedKeyState({ messageIds }: KeyState, now: number): KeyState | null {
  return messageIds.length > 0 ? { updatedAt: now, messageIds, post: null } : null;
}

export function isExpiredKeyState(state: KeyState, now: number): boolean {
  return state.post === null && now - state.updatedAt >= MESSAGE_RETENTION_MS;
}

export function isRingingState(state: KeyState | undefined): boolean {
  return (state?.post?.ringingSince ?? null) !== null;
}

export function getRemainingRingingMs({ ringingSince }: ShowingPost, now: number): number {
  if (ringingSince === null) return 0;
  return Math.min(MAX_RINGING_MS, Math.max(0, ringingSince + MAX_RINGING_MS - now));
}

/**
 * Dialers reuse one key, and a replay does not show whether a call ended in between. A changed
 * `whenTime` is taken for a new call, unless resuming the known call's alert covers it anyway.
 */
export function isLaterRinging(previous: ShowingPost, whenTime: number, now: number): boolean {
  if (previous.ringingSince === null) return false;
  const remainingMs = getRemainingRingingMs(previous, now);
  if (whenTime === previous.whenTime) return remainingMs === 0;
  return previous.pendingUrgency === null || remainingMs < MAX_RINGING_MS / 2;
}

export function withPostChanges(state: KeyState, changes: Partial<ShowingPost>): KeyState {
  return { ...state, post: state.post && { ...state.post, ...changes } };
}
