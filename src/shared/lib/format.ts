import dayjs from 'dayjs';
import { strings } from '../strings';

const DAYS_PER_WEEK = 7;
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Counts local calendar days, so a 23- or 25-hour day is still one day. */
function countDaysBetween(from: number, to: number): number {
  return Math.round(dayjs(to).startOf('day').diff(dayjs(from).startOf('day'), 'day', true));
}

function formatDate(time: number, now: number): string {
  return dayjs(time).format(dayjs(time).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function isSameDay(first: number, second: number): boolean {
  return new Date(first).toDateString() === new Date(second).toDateString();
}

export function formatClockTime(time: number, uses24Hours: boolean): string {
  return dayjs(time).format(uses24Hours ? 'HH:mm' : 'h:mm A');
}

export function formatDayHeading(time: number, now: number): string {
  const daysAgo = countDaysBetween(time, now);
  if (daysAgo === 0) return strings.time.today;
  if (daysAgo === 1) return strings.time.yesterday;
  return `${dayjs(time).format('ddd')} ${formatDate(time, now)}`;
}

export function formatListTime(time: number, now: number, uses24Hours: boolean): string {
  const daysAgo = countDaysBetween(time, now);
  if (daysAgo === 0) return formatClockTime(time, uses24Hours);
  if (daysAgo === 1) return strings.time.yesterday;
  if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) return dayjs(time).format('ddd');
  return formatDate(time, now);
}

export function formatReminderTime(time: number, now: number, uses24Hours: boolean): string {
  const daysAhead = countDaysBetween(now, time);
  const clockTime = formatClockTime(time, uses24Hours);
  if (daysAhead === 0) return clockTime;
  const isWithinWeek = daysAhead > 0 && daysAhead < DAYS_PER_WEEK;
  return `${isWithinWeek ? dayjs(time).format('ddd') : formatDate(time, now)} ${clockTime}`;
}

export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatByteSize(sizeBytes: number): string {
  const unitIndex = Math.min(
    Math.floor(Math.log2(Math.max(sizeBytes, 1)) / 10),
    SIZE_UNITS.length - 1,
  );
  const size = sizeBytes / 1024 ** unitIndex;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}
