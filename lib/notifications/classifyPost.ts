import type { PostedNotification } from './postedNotification';

export const HIGH_IMPORTANCE = 4;

const STATUS_CATEGORIES = new Set(['progress', 'transport', 'navigation', 'service']);
const ANDROID_CATEGORIES = new Set([
  ...STATUS_CATEGORIES,
  'alarm',
  'call',
  'email',
  'err',
  'event',
  'location_sharing',
  'missed_call',
  'msg',
  'promo',
  'recommendation',
  'reminder',
  'social',
  'status',
  'stopwatch',
  'sys',
  'voicemail',
  'workout',
]);

export function isRingingPost(post: PostedNotification): boolean {
  if (post.callType !== null) return post.callType === 'incoming';
  if (post.isInsistent) return true;
  if (post.hasFullScreenIntent && (post.category === 'call' || post.category === 'alarm')) {
    return true;
  }
  return (
    post.category === 'call' &&
    post.isOngoing &&
    post.importance >= HIGH_IMPORTANCE &&
    !post.hasChronometer
  );
}

/** Media controls, progress bars and the like, which are never an event. */
export function isStatusPost(post: PostedNotification): boolean {
  if (post.category !== null && STATUS_CATEGORIES.has(post.category)) return true;
  return (post.hasMediaSession || post.hasProgress) && post.category !== 'alarm';
}

export function isOngoingPost(post: PostedNotification): boolean {
  return post.isOngoing || post.isForegroundService;
}

export function isCallInProgress(post: PostedNotification): boolean {
  if (isRingingPost(post)) return false;
  return post.callType !== null || (post.category === 'call' && isOngoingPost(post));
}

/** Any other category is free text from the app, which must not reach storage. */
export function getKnownCategory({ category }: PostedNotification): string | null {
  return category !== null && ANDROID_CATEGORIES.has(category) ? category : null;
}

/** The category that is scored and learned. Only a call that is ringing counts as `call`. */
export function getScoredCategory(post: PostedNotification): string | null {
  if (post.callType === 'incoming') return 'call';
  if (post.category === 'call' && !isRingingPost(post)) return 'missed_call';
  return getKnownCategory(post);
}
