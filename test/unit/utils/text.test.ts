import { fitsLength, lengthOf, splitAtLength } from '@Utils/text';

const FAMILY = '👨‍👩‍👧‍👦';

it('counts and cuts by graphemes', () => {
  expect(lengthOf(`${FAMILY}e\u0301한`)).toBe(3);
  expect(fitsLength(FAMILY.repeat(30), 30)).toBe(true);
  expect(fitsLength(FAMILY.repeat(31), 30)).toBe(false);
  expect(splitAtLength(`a${FAMILY}b`, 2)).toEqual([`a${FAMILY}`, 'b']);
});
