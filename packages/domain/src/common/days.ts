import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

/** A business day, `YYYY-MM-DD`, which is an IST day on every device and server. */
export type Day = string;

export const BUSINESS_ZONE = 'Asia/Kolkata';
const DAY_MS = 86_400_000;
const APRIL = 4;

export function dayOf(instant: Date | string | number): Day {
  return formatInTimeZone(instant, BUSINESS_ZONE, 'yyyy-MM-dd');
}

/** The instant at which an IST clock shows `time` (`HH:mm`) on that day. India keeps no daylight saving. */
export function instantOn(day: Day, time: string = '00:00'): Date {
  return new Date(`${day}T${time}:00+05:30`);
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The calendar year in which the day's April-to-March year starts. */
export function financialYearOf(day: Day): number {
  return Number(day.slice(0, 4)) - (Number(day.slice(5, 7)) < APRIL ? 1 : 0);
}

export function formatDay(day: Day): string {
  return formatInTimeZone(instantOn(day), BUSINESS_ZONE, 'dd MMM yyyy');
}

export function formatTime(instant: Date | string | number): string {
  return formatInTimeZone(instant, BUSINESS_ZONE, 'h:mm a');
}

export function formatInstant(instant: Date | string | number): string {
  return formatInTimeZone(instant, BUSINESS_ZONE, 'dd MMM yyyy, h:mm a');
}
