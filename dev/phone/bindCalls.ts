import type { AppProcess } from './appProcess';
import type { CallName, PortName } from './phoneConfig';
import type { PhoneSystem } from './phoneSystem';

type Method<Result> = (...args: never[]) => Result;
type Methods<Port, Result> = { [Name in keyof Port]: Method<Result> };

function wrapMethods<Port extends Methods<Port, Result>, Result>(
  port: Port,
  wrapMethod: (method: Method<Result>, name: string) => Method<Result>,
): Port {
  const methods = Object.entries<Method<Result>>(port);
  return Object.fromEntries(
    methods.map(([name, method]) => [name, wrapMethod(method, name)]),
  ) as unknown as Port;
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Ties synchronous commands to `process`: after its exit they do nothing. */
export function bindCommands<Port extends Methods<Port, void>>(
  { changed }: PhoneSystem,
  process: AppProcess,
  commands: Port,
): Port {
  return wrapMethods<Port, void>(commands, (command) => (...args) => {
    if (!process.isAlive) return;
    command(...args);
    changed.emit();
  });
}

/**
 * Ties asynchronous calls to `process`: after its exit they never settle. Also counts them, and
 * applies the configured `callDelaysMs` and `failingCalls`.
 */
export function bindAsyncCalls<Port extends Methods<Port, Promise<unknown>>>(
  { state, clock, changed, callCounts }: PhoneSystem,
  process: AppProcess,
  portName: PortName,
  calls: Port,
): Port {
  return wrapMethods<Port, Promise<unknown>>(calls, (call, methodName) => async (...args) => {
    if (!process.isAlive) return waitForever();
    const callName = `${portName}.${methodName}` as CallName;
    callCounts.set(callName, (callCounts.get(callName) ?? 0) + 1);

    const delayMs = state.config.callDelaysMs[callName];
    if (delayMs) await new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
    if (!process.isAlive) return waitForever();
    if (state.config.failingCalls.some((name) => name === callName)) {
      throw new Error(`${callName} is listed in failingCalls`);
    }

    const result = await call(...args);
    changed.emit();
    return process.isAlive ? result : waitForever();
  });
}
