import { recordPeriod } from '../archive/record';
import { formatPeriod, readYear, yearSchema } from '../years';

test.each([
  ['1915', 1915],
  ['-20', -20],
  ['20 b.c.', -20],
  ['20 BCE', -20],
  ['AD 79', 79],
  ['20 av. J.-C.', -20],
  ['1,305 BC', -1305],
  ['1915.0', 1915],
])('"%s" reads as the year %d', (typed, value) => {
  expect(readYear(typed)).toEqual({ ok: true, value });
});

test.each([
  '1915-05-07',
  '1915-05-07T14:10:00Z',
  '1915-05',
  '19150507',
  '07/05/1915',
  '5/7/1915 2:10 PM',
  '7.5.1915',
  '07-May-1915',
  'Friday, May 7th, 1915',
  '1er août 1915',
  'May 1915',
])('the date "%s" gives its year', typed => {
  expect(readYear(typed)).toEqual({ ok: true, value: 1915 });
});

test.each([
  ['07/05/15', /century is missing/],
  ['7-May-15', /century is missing/],
  ['1914–1918', /not a range/],
  ['1914/15', /not a range/],
  ['before 1852', /Enter a year/],
  ['c. 1650', /Enter a year/],
])('"%s" is not guessed at', (typed, problem) => {
  expect(readYear(typed)).toEqual({ ok: false, problem: expect.stringMatching(problem) });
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
