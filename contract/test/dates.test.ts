import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  durationText,
  nextCheckBy,
  nextDueAfter,
  registrationStanding,
} from '../src';

fc.configureGlobal({ seed: 7, numRuns: 2000 });

const DAY = 86_400_000;
const asDay = time => new Date(time).toISOString().slice(0, 10);
const shifted = (day, days) => asDay(Date.parse(day) + days * DAY);
// Half of them fall around the end of February, where leap years matter.
const anyDay = fc
  .tuple(
    fc.integer({ min: 2020, max: 2104 }),
    fc.oneof(
      fc.integer({ min: 57, max: 62 }),
      fc.integer({ min: 1, max: 366 }),
    ),
  )
  .map(([year, day]) => asDay(Date.UTC(year, 0, day)));

test.each([
  ['2026-03-10', '2027-03-09'],
  ['2028-02-29', '2029-02-27'],
  ['2027-03-01', '2028-02-29'],
  ['2099-03-01', '2100-02-28'],
  ['2027-01-01', '2027-12-31'],
])('issued on %s, a record is next due on %s', (issued, due) => {
  expect(nextDueAfter(issued)).toBe(due);
});

test('the day after next due is the anniversary, or 28 February for a leap day', () => {
  fc.assert(
    fc.property(anyDay, day => {
      const anniversary = `${Number(day.slice(0, 4)) + 1}${day.slice(
        4,
      )}`.replace('-02-29', '-02-28');
      expect(shifted(nextDueAfter(day), 1)).toBe(anniversary);
    }),
  );
});

test('however late a record is issued, the date that it gives is within a year of the check', () => {
  fc.assert(
    fc.property(anyDay, fc.nat(40), (checked, delay) => {
      const due = nextDueAfter(shifted(checked, delay));
      const sooner = nextCheckBy(checked, due);
      expect((sooner ?? due) <= shifted(nextDueAfter(checked), 1)).toBe(true);
      expect(sooner === null || (delay > 0 && sooner < due)).toBe(true);
    }),
  );
});

test('a registration is flagged for its last 30 days, and is good through the last', () => {
  fc.assert(
    fc.property(anyDay, today => {
      expect(
        [-1, 0, 30, 31].map(days =>
          registrationStanding(shifted(today, days), today),
        ),
      ).toEqual(['expired', 'expiring', 'expiring', 'current']);
    }),
  );
});

test('an estimate reads as people say it', () => {
  expect([0, 1, 59, 60, 125].map(durationText)).toEqual([
    '1 minute',
    '1 minute',
    '59 minutes',
    '1 hour',
    '2 hours 5 minutes',
  ]);
});
