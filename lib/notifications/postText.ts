import type { PostedNotification } from './postedNotification';

const CHECKSUM_BASE = 131;
const CHECKSUM_MODULUS = 1021;

/** A post's text outside its timestamped messages. It is held in memory only. */
export interface PostText {
  title: string;
  text: string;
  bigText: string;
  lines: string[];
}

export function getPostText(post: PostedNotification): PostText {
  const undatedMessages = post.messages.filter(({ timestamp }) => timestamp <= 0);
  return {
    title: post.title,
    text: post.text,
    bigText: post.bigText,
    lines: [...post.textLines, ...undatedMessages.map(({ text }) => text)],
  };
}

export function isEmptyText({ title, text, bigText, lines }: PostText): boolean {
  return [title, text, bigText, ...lines].every((part) => part.trim() === '');
}

export function isSameText(first: PostText, second: PostText): boolean {
  return (
    first.title === second.title &&
    first.text === second.text &&
    first.bigText === second.bigText &&
    first.lines.length === second.lines.length &&
    first.lines.every((line, index) => line === second.lines[index])
  );
}

/** Ten bits: enough to notice a change after a restart, and too few to recover any text from. */
export function getTextChecksum({ title, text, bigText, lines }: PostText): number {
  const joinedText = [title, text, bigText, ...lines].join('\n');
  let checksum = 0;
  for (let index = 0; index < joinedText.length; index++) {
    checksum = (checksum * CHECKSUM_BASE + joinedText.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum;
}

/**
 * An inbox-style update lists its earlier lines again, and their keywords must not match twice.
 * An identical post repeats the whole event, so all of its lines count as new.
 */
export function splitLines(
  current: PostText,
  previous: PostText | undefined,
): { newLines: string[]; repeatedLines: string[] } {
  if (!previous || isSameText(current, previous)) {
    return { newLines: current.lines, repeatedLines: [] };
  }
  const newLines = [...current.lines];
  const repeatedLines = previous.lines.flatMap((line) => {
    const index = newLines.indexOf(line);
    return index === -1 ? [] : newLines.splice(index, 1);
  });
  return { newLines, repeatedLines };
}
