import { convertSpokenNumbers } from './spoken-numbers';

it.each([
  ['one two thousand', '12000'],
  ['twelve thousand five hundred', '12500'],
  ['12,000', '12000'],
  ['12 thousand', '12000'],
  ['thirty five hundred', '3500'],
  ['one hundred and twenty-five hours', '125 hours'],
  ['Niner', '9'],
  ['tree fife zero', '350'],
  ['zero niner zero', '090'],
  ['2 7 0', '270'],
  ['two seventy', '270'],
  ['twenty nine ninety two', '2992'],
  ['one one eight point seven', '118.7'],
  ['one eighteen decimal seven five', '118.75'],
  ['118 point 75', '118.75'],
  ['two seven zero three thousand', '270 3000'],
  ['three thousand one two four point five', '3000 124.5'],
  ['three one, two seven zero', '31, 270'],
  ['3000 124.5', '3000 124.5'],
  ['1 1/2 miles in 3-5 days', '1 1/2 miles in 3-5 days'],
  ['Someone saw a tree at one point', 'Someone saw a tree at 1 point'],
])('converts "%s" to "%s"', (text, expected) => {
  expect(convertSpokenNumbers(text)).toBe(expected);
});
