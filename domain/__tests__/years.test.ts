import { recordPeriod } from '../archive/record';
import { formatPeriod, readYear, yearSchema } from '../years';

test.each([
  ['1915', 1915],
  ['-20', -20],
  ['20 b.c.', -20],
  ['20 BCE', -20],
  ['AD 79', 79],
])('"%s" reads as the year %d', (typed, value) => {
  expect(readYear(typed)).toEqual({ ok: true, value });
});

test('there is no year 0', () => {
  expect(yearSchema.safeParse(0).success).toBe(false);
});

test('a period before Christ shows as BC', () => {
  expect(formatPeriod({ from: -20, to: 14 })).toBe('20 BC–14');
});

test("a wreck's period is its lost year", () => {
  expect(recordPeriod({ yearFrom: null, yearTo: null, lostYear: 1804 })).toEqual({
    from: 1804,
    to: 1804,
  });
});

test("the curator's range comes before the lost year", () => {
  expect(recordPeriod({ yearFrom: 1790, yearTo: 1810, lostYear: 1804 })).toEqual({
    from: 1790,
    to: 1810,
  });
});
