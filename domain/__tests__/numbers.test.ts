import { readNumber } from '../numbers';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['0,125', 0.125],
  ['1 250', 1250],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1.25E+03', 1250],
])('"%s" reads as %d', (typed, value) => {
  expect(readNumber(typed)).toEqual({ ok: true, value });
});

test('a comma that could mark thousands or decimals is not guessed at', () => {
  expect(readNumber('1,250')).toEqual({
    ok: false,
    problem: 'The comma could mean two things. Write 1250 or 1.250.',
  });
});

test.each(['deep', '1.2.3', '0x10', '12 5'])('"%s" is not a number', typed => {
  expect(readNumber(typed).ok).toBe(false);
});
