import { buildNotification, toPostedNotification } from '@/dev/phone/notification';
import { filterPost } from '@/lib/notifications/filterPost';
import { MAX_MESSAGE_ID_COUNT, toStoredKeyState } from '@/lib/notifications/keyState';

const keywordLists = { keywords: ['outage'], criticalKeywords: ['fire'], muteKeywords: [] };

function runFilter(fields, previous, now) {
  const showing = buildNotification({ packageName: 'app', whenTime: 1, ...fields }, 'key', now);
  const post = toPostedNotification(showing, false);
  return filterPost({ post, previous, keywordLists, hasShowingChild: false, now });
}

/** Filters the posts of one key, 10 s apart, and returns the last result. */
function filterSequence(...posts) {
  return posts.reduce(
    (result, fields, index) => runFilter(fields, result?.state, (index + 1) * 10000),
    undefined,
  );
}

function createMessage(timestamp, text = 'Hello', isFromUser = false) {
  return { timestamp, text, isFromUser };
}

const RINGING = { category: 'call', callType: 'incoming', isOngoing: true };

describe('a post is a new event', () => {
  test.each([
    ['a full-screen alarm', [{ category: 'alarm', hasFullScreenIntent: true, isOngoing: true }]],
    ['a second call on a key', [RINGING, { ...RINGING, callType: 'ongoing' }, RINGING]],
    ['a missed call on the ringing key', [RINGING, { category: 'missed_call', text: 'Missed' }]],
    ['an alarm with a progress bar', [{ category: 'alarm', hasProgress: true }]],
    ['a finished download', [{ hasProgress: true, text: '90%' }, { text: 'Done' }]],
    [
      'an ongoing post that becomes an alarm',
      [{ isOngoing: true }, { isOngoing: true, category: 'alarm' }],
    ],
    [
      'an ongoing post that gains importance',
      [{ isOngoing: true }, { isOngoing: true, importance: 4 }],
    ],
    ['the same text with a later time', [{ text: 'Low' }, { text: 'Low', whenTime: 2 }]],
    [
      'a critical keyword despite onlyAlertOnce',
      [{ text: 'Fine' }, { text: 'Fire', isOnlyAlertOnce: true }],
    ],
    [
      'a critical keyword that returns',
      [
        { text: 'Fire', isOngoing: true },
        { text: 'Fine', isOngoing: true },
        { text: 'Fire', isOngoing: true },
      ],
    ],
    [
      'a second message with the same timestamp',
      [{ messages: [createMessage(5)] }, { messages: [createMessage(5), createMessage(5)] }],
    ],
    ['a message after the reply', [{ messages: [createMessage(5, 'Hi', true), createMessage(6)] }]],
    [
      'a changed message without a timestamp',
      [{ messages: [createMessage(0, 'One')] }, { messages: [createMessage(0, 'Two')] }],
    ],
  ])('%s', (_name, posts) => {
    expect(filterSequence(...posts).ignoreReason).toBeNull();
  });
});

describe('a post is ignored', () => {
  test.each([
    ['stillRinging', [RINGING, RINGING]],
    ['callInProgress', [{ callType: 'screening', isInsistent: true }]],
    ['statusUpdate', [{ category: 'navigation', text: 'Fire station' }]],
    ['ownReply', [{ messages: [createMessage(5), createMessage(6, 'Hi', true)] }]],
    [
      'noNewMessage',
      [{ messages: [createMessage(5)] }, { messages: [createMessage(5, 'Edited')] }],
    ],
    [
      'ongoing',
      [
        { isOngoing: true, importance: 4 },
        { isOngoing: true, importance: 4, text: 'New' },
      ],
    ],
    ['silentUpdate', [{ text: 'One' }, { text: ' ' }]],
    ['repost', [{ text: 'One' }, { text: 'Two', isOnlyAlertOnce: true }, { text: 'One' }]],
  ])('as %s', (reason, posts) => {
    expect(filterSequence(...posts).ignoreReason).toBe(reason);
  });

  test('when a critical keyword follows an empty update of itself', () => {
    const critical = { text: 'Fire', isOngoing: true };

    expect(filterSequence(critical, { isOngoing: true }, critical).ignoreReason).toBe('ongoing');
  });

  test('when a critical line stays listed and then changes', () => {
    const posts = [['Fire 1'], ['Fire 1', 'Lunch'], ['Fire 2', 'Lunch']].map((textLines) => ({
      textLines,
      isOngoing: true,
    }));

    expect(filterSequence(...posts).ignoreReason).toBe('ongoing');
  });
});

test('a line that an earlier post listed does not match again', () => {
  const result = filterSequence({ textLines: ['Outage'] }, { textLines: ['Lunch', 'Outage'] });

  expect(result.matches.keywords).toEqual([]);
});

test.each([
  ['is an event if its text changed', 'Low 3.1', null],
  ['is a repost if its text is the same', 'Low 3.4', 'repost'],
])('an update that follows a restart %s', (_name, text, expectedReason) => {
  const previous = toStoredKeyState(filterSequence({ text: 'Low 3.4' }).state);

  expect(runFilter({ text }, previous, 20000).ignoreReason).toBe(expectedReason);
});

test('a long chat keeps a bounded number of message ids', () => {
  const posts = Array.from({ length: 200 }, (_item, index) => ({
    messages: [createMessage(index + 1)],
  }));

  expect(filterSequence(...posts).state.messageIds).toHaveLength(MAX_MESSAGE_ID_COUNT);
});
