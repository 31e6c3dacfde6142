import * as fc from 'fast-check';
import { z } from 'zod';
import { bindList, bindMap } from '@/services/storage/rowBindings';
import { openRecordStore } from './openRecordStore';

const itemSchema = z.object({ name: z.string() });
const ITEMS = ['a', 'b', 'c', 'd', 'e'].map((name) => ({ name }));

async function saveItems() {
  const store = openRecordStore();
  const binding = bindList(store.records, 'items', itemSchema);
  binding.save(ITEMS);
  await store.flushEvents();
  store.phone.storage.resetCounters();
  return { ...store, binding };
}

test('a list is restored as last saved after any sequence of edits', async () => {
  const editsArbitrary = fc.array(fc.array(fc.constantFrom(...ITEMS), { maxLength: 15 }), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(editsArbitrary, async (lists) => {
      const { phone, binding, flushEvents } = await saveItems();
      for (const list of lists) {
        binding.save(list);
        await flushEvents();
      }

      const restored = bindList(openRecordStore(phone).records, 'items', itemSchema).restore([]);

      expect(await restored).toEqual(lists.at(-1));
    }),
    { seed: 1 },
  );
});

test('removing a list element rewrites no other', async () => {
  const { phone, binding, flushEvents } = await saveItems();

  binding.save(ITEMS.slice(1));
  await flushEvents();

  expect(phone.storage.getBytesWritten()).toBe(0);
});

test('replacing a list element writes only that element', async () => {
  const { phone, binding, flushEvents } = await saveItems();

  binding.save(ITEMS.with(2, { name: 'x' }));
  await flushEvents();

  expect(phone.storage.getBytesWritten()).toBe('{"name":"x"}'.length);
});

test('a map writes the changed entry and removes the deleted one', async () => {
  const { phone, rows, records, flushEvents } = openRecordStore();
  const binding = bindMap(records, 'counts', z.int());
  binding.save({ a: 1, b: 2, c: 3 });
  await flushEvents();
  phone.storage.resetCounters();

  binding.save({ a: 1, b: 4 });
  await flushEvents();

  expect(Object.fromEntries(rows)).toEqual({
    formatVersion: '1',
    'counts/a': '1',
    'counts/b': '4',
  });
  expect(phone.storage.getBytesWritten()).toBe(1);
});
