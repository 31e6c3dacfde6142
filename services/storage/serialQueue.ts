/** Runs `operation` once every earlier operation has settled, and settles as it does. */
export type EnqueueOperation = (operation: () => Promise<void>) => Promise<void>;

export function createSerialQueue(): EnqueueOperation {
  let tail: Promise<void> = Promise.resolve();
  return (operation) => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}
