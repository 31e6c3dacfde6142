export const IGNORE_REASONS = [
  'stillRinging',
  'callInProgress',
  'statusUpdate',
  'groupSummary',
  'noNewMessage',
  'ownReply',
  'ongoing',
  'silentUpdate',
  'repost',
] as const;
export type IgnoreReason = (typeof IGNORE_REASONS)[number];
