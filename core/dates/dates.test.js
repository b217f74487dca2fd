import { execFileSync } from 'node:child_process';
import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatMonth,
  isCalendarDate,
} from './index.js';

// Jest cannot change the time zone of its own process.
const evaluateInTimeZone = (timeZone, expression) =>
  execFileSync(
    process.execPath,
    [
      '--input-type=module',
      '--eval',
      `import * as dates from './index.js'; process.stdout.write(${expression});`,
    ],
    { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );

test('today is the local date when UTC is already on the next day', () => {
  const expression = `dates.getToday(${Date.parse(
    '2027-08-31T22:15:00-06:00',
  )})`;
  expect(evaluateInTimeZone('America/Denver', expression)).toBe('2027-08-31');
});

describe.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('in %s', timeZone => {
  test('a date is formatted as the same day', () => {
    const expression = "dates.formatDate('2027-05-01', { locale: 'en-US' })";
    expect(evaluateInTimeZone(timeZone, expression)).toBe('May 1, 2027');
  });

  test('a date survives a round trip through a date picker', () => {
    const expression = "dates.getToday(dates.toLocalDate('2027-05-01'))";
    expect(evaluateInTimeZone(timeZone, expression)).toBe('2027-05-01');
  });
});

test('addDays crosses a daylight-saving transition', () => {
  expect(
    evaluateInTimeZone('America/New_York', "dates.addDays('2027-11-06', 2)"),
  ).toBe('2027-11-08');
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-20', 14)).toBe('2028-03-05');
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-02', -3)).toBe('2026-11');
});

test('countDaysBetween is negative for an earlier date', () => {
  expect(countDaysBetween('2027-03-02', '2027-02-27')).toBe(-3);
});

test.each(['2027-02-29', '2027-13-01', '2027-3-1', '2027-03-01T00:00:00Z', ''])(
  '%j is not a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('formatDate follows the locale', () => {
  expect(formatDate('2027-05-01', { locale: 'en-GB', style: 'long' })).toBe(
    '1 May 2027',
  );
});

test('formatMonth uses the Gregorian calendar in every locale', () => {
  expect(formatMonth('2027-05', { locale: 'th-TH' })).toContain('2027');
});
