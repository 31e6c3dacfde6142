import { z } from 'zod';
import { openRecordStore } from './openRecordStore';

async function readCounts({ records }: ReturnType<typeof openRecordStore>) {
  return Object.fromEntries(await records.readRecords('count/', z.int()));
}

async function openWithCounts() {
  const store = openRecordStore();
  store.records.writeRecord('count/a', 1);
  store.records.writeRecord('count/b', 2);
  await store.flushEvents();
  store.phone.storage.resetCounters();
  return store;
}

test('a new process reads the records that were written', async () => {
  const { phone } = await openWithCounts();

  expect(await readCounts(openRecordStore(phone))).toEqual({ a: 1, b: 2 });
});

test('the first write stores the format version', async () => {
  const { rows } = await openWithCounts();

  expect(rows.get('formatVersion')).toBe('1');
});

test('the writes of one tick are one transaction', async () => {
  const { phone, records, flushEvents } = await openWithCounts();

  records.writeRecord('count/a', 3);
  records.writeRecord('count/c', 4);
  await flushEvents();

  expect(phone.storage.getWriteCount()).toBe(1);
});

test('a removed record leaves no row', async () => {
  const { rows, records, flushEvents } = await openWithCounts();

  records.removeRecord('count/a');
  await flushEvents();

  expect(rows.has('count/a')).toBe(false);
});

test.each([
  ['killBefore', { a: 1, b: 2 }],
  ['killAfter', { b: 3 }],
] as const)('%s applies a removal and its accompanying write together', async (fault, expected) => {
  const { phone, records, flushEvents } = await openWithCounts();

  phone.storage.injectWriteFault(1, fault);
  records.removeRecord('count/a');
  records.writeRecord('count/b', 3);
  await flushEvents();

  expect(await readCounts(openRecordStore(phone))).toEqual(expected);
});

test('a tombstone left by a kill is removed without a report when it is read', async () => {
  const { phone, rows } = await openWithCounts();
  rows.set('count/a', '');
  const store = openRecordStore(phone);

  await readCounts(store);
  await store.flushEvents();

  expect(rows.has('count/a')).toBe(false);
  expect(store.problems).toEqual([]);
});

test.each(['{"cut', '"text"'])(
  'the invalid record %s is moved aside and reported',
  async (text) => {
    const { phone, rows } = await openWithCounts();
    rows.set('count/a', text);
    const store = openRecordStore(phone);

    expect(await readCounts(store)).toEqual({ b: 2 });
    await store.flushEvents();

    expect(rows.has('count/a')).toBe(false);
    expect(rows.get('invalid/count/a')).toBe(JSON.stringify(text));
    expect(store.problems).toEqual([{ type: 'invalidRecords', keys: ['count/a'] }]);
  },
);

test('a read sees the writes and removals that have failed', async () => {
  const store = await openWithCounts();
  store.phone.updateConfig({ failingCalls: ['storage.multiSet'] });

  store.records.removeRecord('count/a');
  store.records.writeRecord('count/c', 3);
  await store.flushEvents();

  expect(await readCounts(store)).toEqual({ b: 2, c: 3 });
});

test('the next write also stores the rows of a failed one', async () => {
  const { phone, records, flushEvents } = await openWithCounts();
  phone.storage.injectWriteFault(1, 'fail');
  records.writeRecord('count/a', 3);
  await flushEvents();

  records.writeRecord('count/b', 4);
  await flushEvents();

  expect(await readCounts(openRecordStore(phone))).toEqual({ a: 3, b: 4 });
});

test('a record that was removed before it could be stored is not written', async () => {
  const { phone, records, flushEvents } = await openWithCounts();
  phone.updateConfig({ failingCalls: ['storage.multiSet'] });
  records.writeRecord('count/c', 3);
  await flushEvents();

  phone.updateConfig({ failingCalls: [] });
  records.removeRecord('count/c');
  await flushEvents();

  expect(phone.storage.getWriteCount()).toBe(0);
});

test('full storage takes a queued record once another record is removed', async () => {
  const { phone, rows, records, flushEvents } = await openWithCounts();
  phone.storage.setCapacity([...rows.values()].join('').length);
  records.writeRecord('count/c', 3);
  await flushEvents();
  expect(rows.has('count/c')).toBe(false);

  records.removeRecord('count/a');
  await flushEvents();

  expect(await readCounts(openRecordStore(phone))).toEqual({ b: 2, c: 3 });
});

test('1,200 records are read in three batches', async () => {
  const { phone, records, flushEvents } = openRecordStore();
  for (let index = 0; index < 1200; index++) records.writeRecord(`count/${index}`, index);
  await flushEvents();
  const initialCallCount = phone.getCallCount('storage.multiGet');

  const counts = await records.readRecords('count/', z.int());

  expect(counts.size).toBe(1200);
  expect(phone.getCallCount('storage.multiGet') - initialCallCount).toBe(3);
});

test('consecutive failures are reported once, and so is the recovery', async () => {
  const { phone, records, problems } = await openWithCounts();
  phone.updateConfig({ failingCalls: ['storage.multiSet'] });
  records.writeRecord('count/a', 3);
  await records.flush();
  await records.flush();

  phone.updateConfig({ failingCalls: [] });
  await records.flush();

  expect(problems).toEqual([{ type: 'writeFailed' }, { type: 'writeRecovered' }]);
});

test('a value written during a slow write of the same key is stored last', async () => {
  const { phone, rows, records, flushEvents } = await openWithCounts();
  phone.updateConfig({ callDelaysMs: { 'storage.multiSet': 10 } });
  records.removeRecord('count/a');
  await flushEvents();

  records.writeRecord('count/a', 5);
  await phone.advanceTime(100);

  expect(rows.get('count/a')).toBe('5');
});

test('storage of a newer format is neither read nor written', async () => {
  const { phone, rows } = await openWithCounts();
  rows.set('formatVersion', '2');
  const expected = new Map(rows);
  const store = openRecordStore(phone);

  await expect(readCounts(store)).rejects.toThrow('Stored format 2 is newer than 1');
  store.records.writeRecord('count/a', 3);
  await store.flushEvents();

  expect(rows).toEqual(expected);
});

test('clear drops the rows that failed to be written', async () => {
  const { phone, rows, records, flushEvents } = await openWithCounts();
  phone.storage.injectWriteFault(1, 'fail');
  records.writeRecord('count/c', 3);
  await flushEvents();

  await records.clear();
  await records.flush();

  expect(rows.size).toBe(0);
});
