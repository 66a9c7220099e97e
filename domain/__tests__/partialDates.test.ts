import { partialDateSchema } from '../partialDates';

test.each(['1804', '1804-10', '1804-10-05', '1804-02-29'])('%s is a date', text => {
  expect(partialDateSchema.safeParse(text).success).toBe(true);
});

test.each(['04', '1804-13', '1805-02-29', '05/10/1804', '0000'])('%s is not a date', text => {
  expect(partialDateSchema.safeParse(text).success).toBe(false);
});
