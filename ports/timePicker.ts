export interface TimePicker {
  /** Times are "HH:mm". Resolves to null when the user cancels. */
  pickTime(initialTime: string, uses24HourClock: boolean): Promise<string | null>;
}
