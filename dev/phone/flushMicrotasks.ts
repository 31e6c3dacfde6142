// Read at load time, before Jest's fake timers can replace it. Browsers do not have it.
const nativeSetImmediate = globalThis.setImmediate as typeof setImmediate | undefined;

/** Resolves in a new macrotask, so after every promise chain that can make progress has done so. */
export function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => {
    if (nativeSetImmediate) {
      nativeSetImmediate(resolve);
      return;
    }
    // Unlike setTimeout, a message has no minimum delay.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
