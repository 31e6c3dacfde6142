import { lruMemoize } from '@reduxjs/toolkit';
import { DateTime, Info } from 'luxon';
import { MINUTE_MS } from './interval';

export interface LocalTime {
  /** "YYYY-MM-DD". */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
}

/** The only zone lookup in a conversion. On Hermes each call crosses JNI. */
export function getUtcOffsetMs(time: number, zone: string): number {
  const offsetMinutes = Info.normalizeZone(zone).offset(time);
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`No UTC offset for time ${time} in zone "${zone}"`);
  }
  return offsetMinutes * MINUTE_MS;
}

/** Every zone changes its offset on a quarter hour of UTC, so one lookup serves the quarter. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const getQuarterHourOffsetMs = lruMemoize(getUtcOffsetMs);

export function getLocalTime(time: number, zone: string): LocalTime {
  const shiftedDate = new Date(
    time + getQuarterHourOffsetMs(time - (time % QUARTER_HOUR_MS), zone),
  );
  return {
    date: shiftedDate.toISOString().slice(0, 10),
    weekday: shiftedDate.getUTCDay(),
    hour: shiftedDate.getUTCHours(),
  };
}

/** Converts "HH:mm" to minutes after midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** The first time after `time` at which the local clock reads `clockTime` ("HH:mm"). */
export function getNextOccurrence(clockTime: string, time: number, zone: string): number {
  const minutes = parseClockTime(clockTime);
  const fields = {
    hour: Math.floor(minutes / 60),
    minute: minutes % 60,
    second: 0,
    millisecond: 0,
  };
  const today = DateTime.fromMillis(time, { zone });
  const todayOccurrence = today.set(fields).toMillis();
  return todayOccurrence > time ? todayOccurrence : today.plus({ days: 1 }).set(fields).toMillis();
}
