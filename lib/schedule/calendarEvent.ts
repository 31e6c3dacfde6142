/** One occurrence of a calendar event, in epoch milliseconds. It includes `start`, not `end`. */
export interface CalendarEvent {
  title: string;
  start: number;
  end: number;
}
