import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { DAY_MS } from '@/lib/schedule/interval';
import { createActivityLog } from '@/services/storage/activityLog';
import { openRecordStore } from './openRecordStore';

async function openLog(existingPhone?: SimulatedPhone) {
  const store = openRecordStore(existingPhone);
  const log = createActivityLog(store.records, store.clock, store.tasks);
  await log.load?.();
  return {
    ...store,
    log,
    async appendMessages(...messages: string[]) {
      for (const message of messages) log.append({ type: 'alert', message });
      await store.flushEvents();
    },
    async readMessages() {
      await log.loadEntries();
      return log.getSnapshot().entries.map(({ message }) => message);
    },
    async fireAlarm() {
      log.handleEvent?.({ type: 'alarmFired', id: 1 });
      await store.flushEvents();
    },
    listLogKeys: () => [...store.rows.keys()].filter((key) => key.includes('log/')),
  };
}

function createMessages(count: number) {
  return Array.from({ length: count }, (_, index) => String(index));
}

test('entries load newest first after a restart, from chunks and single rows', async () => {
  const { phone, appendMessages } = await openLog();
  for (const message of createMessages(620)) await appendMessages(message);

  const { readMessages } = await openLog(phone);

  expect(await readMessages()).toEqual(createMessages(620).reverse());
});

test('starting, appending and retention read no log row', async () => {
  const { phone, appendMessages } = await openLog();
  await appendMessages(...createMessages(100));
  await appendMessages(...createMessages(49));
  phone.storage.resetCounters();

  const { log, fireAlarm } = await openLog(phone);
  log.append({ type: 'restart', message: 'Restarted' });
  await fireAlarm();

  expect(phone.storage.getBytesRead('log/')).toBe(0);
});

test('one entry per restart is still merged into chunks', async () => {
  let session = await openLog();
  for (const message of createMessages(300)) {
    await session.appendMessages(message);
    session = await openLog(session.phone);
  }

  expect(session.listLogKeys()).toHaveLength(6);
});

test('an entry appended while the log loads appears once', async () => {
  const { phone, log, appendMessages, readMessages } = await openLog();
  await appendMessages(...createMessages(49));
  phone.updateConfig({ callDelaysMs: { 'storage.multiGet': 10 } });

  void log.loadEntries();
  await appendMessages('49', '50');
  await phone.advanceTime(100);

  expect(await readMessages()).toEqual(createMessages(51).reverse());
});

test('a subscriber of the loaded log is told of a new entry', async () => {
  const { log, appendMessages } = await openLog();
  await log.loadEntries();
  const listener = jest.fn();
  log.subscribe(listener);

  await appendMessages('new');

  expect(listener).toHaveBeenCalledTimes(1);
  expect(log.getSnapshot().entries).toMatchObject([{ message: 'new' }]);
});

test('a failed load has the status failed and can be repeated', async () => {
  const { phone, log, appendMessages, readMessages } = await openLog();
  await appendMessages('first');
  phone.updateConfig({ failingCalls: ['storage.multiGet'] });
  await log.loadEntries();
  expect(log.getSnapshot().status).toBe('failed');

  phone.updateConfig({ failingCalls: [] });

  expect(await readMessages()).toEqual(['first']);
});

test('a corrupt chunk is reported while the other entries load', async () => {
  const { rows, problems, appendMessages, readMessages, listLogKeys } = await openLog();
  await appendMessages(...createMessages(100));
  const [key] = listLogKeys();
  rows.set(key!, '[{"id":');

  expect(await readMessages()).toEqual(createMessages(100).slice(50).reverse());
  expect(problems).toEqual([{ type: 'invalidRecords', keys: [key] }]);
});

describe('retention', () => {
  test('keeps the newest 10,000 entries with no screen open', async () => {
    const { appendMessages, readMessages, listLogKeys } = await openLog();

    await appendMessages(...createMessages(10520));

    expect(listLogKeys()).toHaveLength(201);
    expect(await readMessages()).toEqual(createMessages(10520).slice(520).reverse());
  });

  test('removes rows older than 30 days at an alarm', async () => {
    const { phone, appendMessages, fireAlarm, listLogKeys } = await openLog();
    await appendMessages(...createMessages(60));

    await phone.advanceTime(30 * DAY_MS + 1);
    await fireAlarm();

    expect(listLogKeys()).toEqual([]);
  });

  test('removes expired entries from a loaded log', async () => {
    const { phone, appendMessages, readMessages, fireAlarm } = await openLog();
    await appendMessages('old');
    await phone.advanceTime(DAY_MS);
    await appendMessages('recent');
    await readMessages();

    await phone.advanceTime(30 * DAY_MS);
    await fireAlarm();

    expect(await readMessages()).toEqual(['recent']);
  });

  test('removes an expired row that was set aside as invalid', async () => {
    const { phone, rows, appendMessages, readMessages, fireAlarm, listLogKeys } = await openLog();
    await appendMessages('damaged');
    rows.set(listLogKeys()[0]!, '[');
    await readMessages();

    await phone.advanceTime(31 * DAY_MS);
    await fireAlarm();

    expect(listLogKeys()).toEqual([]);
  });
});

describe('after a clock change', () => {
  test('entries keep the order in which they were appended', async () => {
    const { phone, appendMessages } = await openLog();
    await appendMessages('first');
    phone.state.time -= 2 * DAY_MS;
    await appendMessages('second');

    const { readMessages } = await openLog(phone);

    expect(await readMessages()).toEqual(['second', 'first']);
  });

  test('a date a year ahead that is corrected within a day deletes nothing', async () => {
    const { phone, appendMessages, readMessages, fireAlarm } = await openLog();
    await appendMessages('first');

    phone.state.time += 365 * DAY_MS;
    await fireAlarm();
    phone.state.time -= 365 * DAY_MS;

    expect(await readMessages()).toEqual(['first']);
  });

  test('a date that has stood for a day expires the older entries', async () => {
    const { phone, appendMessages, readMessages, fireAlarm } = await openLog();
    await appendMessages('first');

    phone.state.time += 365 * DAY_MS;
    await fireAlarm();
    await phone.advanceTime(DAY_MS);
    await fireAlarm();

    expect(await readMessages()).toEqual([]);
  });
});
