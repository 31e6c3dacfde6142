import type { NotificationMessage } from './postedNotification';

export interface MessageComparison {
  /** Empty when the post has no timestamped message. */
  messageIds: string[];
  /** The unseen messages from other people that follow the user's own last one. */
  newTexts: string[];
  hasNewReply: boolean;
}

/** A message is identified by its timestamp and its index among equal timestamps. */
export function compareMessages(
  messages: NotificationMessage[],
  seenMessageIds: string[],
): MessageComparison {
  const comparison: MessageComparison = { messageIds: [], newTexts: [], hasNewReply: false };
  const countsByTimestamp = new Map<number, number>();
  for (const { timestamp, text, isFromUser } of messages) {
    if (timestamp <= 0) continue;
    const index = countsByTimestamp.get(timestamp) ?? 0;
    countsByTimestamp.set(timestamp, index + 1);
    const messageId = `${timestamp}:${index}`;
    const isUnseen = !seenMessageIds.includes(messageId);
    comparison.messageIds.push(messageId);
    if (isFromUser) {
      comparison.newTexts = [];
      comparison.hasNewReply ||= isUnseen;
    } else if (isUnseen) {
      comparison.newTexts.push(text);
    } else {
      // An own message above a known one is history that the app added, not a reply.
      comparison.hasNewReply = false;
    }
  }
  return comparison;
}
