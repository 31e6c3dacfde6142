export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** Milliseconds since boot, deep sleep included. A clock change does not affect it. */
  getMonotonicTime(): number;
  /** A zone that Luxon accepts: the IANA name, or a fixed offset such as "UTC+5:45". */
  getTimeZone(): string;
  /** With no screen open, a timer runs only during a headless task. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
