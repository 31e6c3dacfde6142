/** Replaces the record that has the same id, or appends the record. */
export function upsertById<T extends { id: string }>(records: T[], record: T): void {
  const index = records.findIndex(({ id }) => id === record.id);
  if (index === -1) records.push(record);
  else records[index] = record;
}
