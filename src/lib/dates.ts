import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getCalendars } from 'expo-localization';

import { getOrCreate } from './collections';

const DAYS_PER_WEEK = 7;
// A date this close to today cannot be mistaken for another year's.
const MAX_DAYS_WITHOUT_YEAR = 300;
const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

// Creating a formatter is slow on Hermes, and every row needs one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatTimestamp(timestamp: string, options: Intl.DateTimeFormatOptions): string {
  // A formatter keeps the time zone that it was created in.
  const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
  const formatter = getOrCreate(formatters, key, () => new Intl.DateTimeFormat(undefined, options));
  return formatter.format(new Date(timestamp));
}

/** A timestamp ahead of the device clock counts as today. */
function getAgeInDays(timestamp: string): number {
  return Math.max(0, differenceInCalendarDays(Date.now(), timestamp));
}

/** "9:38 AM", or "09:38" on a phone set to 24-hour time. */
export function formatTime(timestamp: string): string {
  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
  return formatTimestamp(timestamp, { hour: 'numeric', minute: '2-digit', hourCycle });
}

/** "Jan 6, 2027". */
export function formatFullDate(timestamp: string): string {
  return formatTimestamp(timestamp, { month: 'short', day: 'numeric', year: 'numeric' });
}

/** "Jan 6", with the year when the date is distant. */
export function formatDate(timestamp: string): string {
  const distanceInDays = Math.abs(differenceInCalendarDays(Date.now(), timestamp));
  if (distanceInDays > MAX_DAYS_WITHOUT_YEAR) return formatFullDate(timestamp);
  return formatTimestamp(timestamp, { month: 'short', day: 'numeric' });
}

/** "Today", "Yesterday", a weekday within the last week, else the date. */
export function formatDay(timestamp: string, weekday: 'long' | 'short' = 'long'): string {
  const ageInDays = getAgeInDays(timestamp);
  if (ageInDays >= DAYS_PER_WEEK) return formatDate(timestamp);
  return RELATIVE_DAY_NAMES[ageInDays] ?? formatTimestamp(timestamp, { weekday });
}

/** The shortest form, for list rows: the time today, the day otherwise. */
export function formatListTime(timestamp: string): string {
  return getAgeInDays(timestamp) === 0 ? formatTime(timestamp) : formatDay(timestamp, 'short');
}

/** "Today, 9:12 AM". */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp, 'short')}, ${formatTime(timestamp)}`;
}

/** "Jan 6, 2027, 9:12 AM", for records that must stay unambiguous. */
export function formatFullDateAndTime(timestamp: string): string {
  return `${formatFullDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "today", "yesterday" or the date, for use inside a sentence. */
export function formatDateInSentence(timestamp: string): string {
  return RELATIVE_DAY_NAMES[getAgeInDays(timestamp)]?.toLowerCase() ?? formatDate(timestamp);
}

/** "January 2027". */
export function formatMonth(timestamp: string): string {
  return formatTimestamp(timestamp, { month: 'long', year: 'numeric' });
}

/** The heading of a list section: "Today", "Yesterday", "This week" or the month. */
export function formatPeriod(timestamp: string): string {
  const ageInDays = getAgeInDays(timestamp);
  if (ageInDays < DAYS_PER_WEEK) return RELATIVE_DAY_NAMES[ageInDays] ?? 'This week';
  return formatMonth(timestamp);
}

/** "expires today", "expires tomorrow" or "expires in 6 days". */
export function formatExpiry(timestamp: string): string {
  const dayCount = Math.max(0, differenceInCalendarDays(timestamp, Date.now()));
  return `expires ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}`;
}
