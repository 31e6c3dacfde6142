import { z } from 'zod';
import type { RecordStore } from './recordStore';

/** Maps an immutable value to rows, and compares by identity to write only those that changed. */
export interface RowBinding<T> {
  /** `fallback` supplies each value whose row is missing or invalid. A list has no fallback. */
  restore(fallback: T): Promise<T>;
  save(value: T): void;
}

/** One row. */
function bindValue<T>(records: RecordStore, key: string, schema: z.ZodType<T>): RowBinding<T> {
  let storedValue: T | undefined;
  return {
    async restore(fallback) {
      storedValue = (await records.readRecordsByKey([key], schema)).get(key);
      return storedValue === undefined ? fallback : storedValue;
    },
    save(value) {
      if (value === storedValue) return;
      storedValue = value;
      records.writeRecord(key, value);
    },
  };
}

/** One row per entry, at `key/<the entry's name>`. */
export function bindMap<T>(
  records: RecordStore,
  key: string,
  entrySchema: z.ZodType<T>,
): RowBinding<Record<string, T>> {
  const prefix = `${key}/`;
  let storedEntries: Record<string, T> = {};
  return {
    async restore() {
      storedEntries = Object.fromEntries(await records.readRecords(prefix, entrySchema));
      return storedEntries;
    },
    save(entries) {
      if (entries === storedEntries) return;
      for (const name in entries) {
        const entry = entries[name];
        if (entry !== storedEntries[name]) records.writeRecord(prefix + name, entry);
      }
      for (const name in storedEntries) {
        if (entries[name] === undefined) records.removeRecord(prefix + name);
      }
      storedEntries = entries;
    },
  };
}

/**
 * One row per element, at `key/<position>`. Positions ascend and may have gaps, so removing an
 * element rewrites no other.
 */
export function bindList<T>(
  records: RecordStore,
  key: string,
  elementSchema: z.ZodType<T>,
): RowBinding<T[]> {
  const prefix = `${key}/`;
  let storedList: T[] = [];
  /** The position of each element of `storedList`. */
  let storedPositions: number[] = [];
  return {
    async restore() {
      const rows = [...(await records.readRecords(prefix, elementSchema))]
        .map(([name, element]) => ({ position: Number(name), element }))
        .filter(({ position }) => Number.isInteger(position))
        .sort((left, right) => left.position - right.position);
      storedPositions = rows.map(({ position }) => position);
      storedList = rows.map(({ element }) => element);
      return storedList;
    },
    save(list) {
      if (list === storedList) return;
      const oldPositions = new Map(storedList.map((item, index) => [item, storedPositions[index]]));
      const unusedPositions = new Set(storedPositions);
      let position = -1;
      storedPositions = list.map((element) => {
        const oldPosition = oldPositions.get(element);
        position = Math.max(position + 1, oldPosition ?? 0);
        if (position !== oldPosition) records.writeRecord(prefix + position, element);
        unusedPositions.delete(position);
        return position;
      });
      unusedPositions.forEach((unusedPosition) => records.removeRecord(prefix + unusedPosition));
      storedList = list;
    },
  };
}

/** Binds each field of an object with the binding of the same name. */
export function combineBindings<T extends object>(bindings: {
  [Name in keyof T]: RowBinding<T[Name]>;
}): RowBinding<T> {
  const names = Object.keys(bindings) as (keyof T)[];
  let storedValue: T | undefined;
  return {
    async restore(fallback) {
      const fields = await Promise.all(
        names.map(async (name) => [name, await bindings[name].restore(fallback[name])]),
      );
      return Object.fromEntries(fields);
    },
    save(value) {
      if (value === storedValue) return;
      storedValue = value;
      for (const name of names) bindings[name].save(value[name]);
    },
  };
}

/** One row per field at `key/<field>`, and one row per element for a field that is an array. */
export function bindObject<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  records: RecordStore,
  key: string,
  schema: Schema,
): RowBinding<z.infer<Schema>> {
  const bindings = Object.entries(schema.shape).map(([name, fieldSchema]) => [
    name,
    fieldSchema instanceof z.ZodArray
      ? bindList(records, `${key}/${name}`, fieldSchema.element as z.ZodType)
      : bindValue(records, `${key}/${name}`, fieldSchema),
  ]);
  return combineBindings<z.infer<Schema>>(Object.fromEntries(bindings));
}
