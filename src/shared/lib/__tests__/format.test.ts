import {
  formatByteSize,
  formatClockTime,
  formatDayHeading,
  formatDuration,
  formatListTime,
  isSameDay,
} from '..';

const { parse } = Date;

beforeAll(() => setTimeZone('Europe/Berlin'));

it('separates days at local midnight', () => {
  expect(isSameDay(parse('2027-01-08T22:59Z'), parse('2027-01-08T23:01Z'))).toBe(false);
});

it.each([
  ['23-hour', '2027-03-28T00:30+01:00', '2027-03-29T00:10+02:00'],
  ['25-hour', '2027-10-31T00:10+02:00', '2027-11-01T23:50+01:00'],
])('calls the %s day of a clock change Yesterday', (_name, time, now) => {
  expect(formatDayHeading(parse(time), parse(now))).toBe('Yesterday');
});

it.each([
  ['2027-01-08T08:41Z', '09:41'],
  ['2027-01-07T08:41Z', 'Yesterday'],
  ['2027-01-04T08:41Z', 'Mon'],
  ['2027-01-01T08:41Z', '1 Jan'],
  ['2026-12-28T08:41Z', '28 Dec 2026'],
])('shows %s in a list as %s', (time, expected) => {
  expect(formatListTime(parse(time), parse('2027-01-08T12:00Z'), true)).toBe(expected);
});

it('follows the 12-hour setting', () => {
  expect(formatClockTime(parse('2027-01-08T17:05Z'), false)).toBe('6:05 PM');
});

it.each([
  [2950, '0:03'],
  [59_700, '1:00'],
  [3_725_000, '1:02:05'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [49_152, '48 KB'],
  [1_572_864, '1.5 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});
