const MAX_HISTORY_LENGTH = 1000;

/** Appends `record` and drops the oldest one beyond the limit, so a long run does not grow. */
export function appendToHistory<Item>(history: Item[], record: Item): void {
  history.push(record);
  if (history.length > MAX_HISTORY_LENGTH) history.shift();
}
