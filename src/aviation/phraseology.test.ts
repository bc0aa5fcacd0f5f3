import { pronounceText } from './phraseology';

it.each([
  ['maintain 12,000', 'maintain one two thousand'],
  ['maintain 12,500', 'maintain one two thousand five hundred'],
  ['climb to 500 ft', 'climb to five hundred feet'],
  ['heading 005', 'heading zero zero five'],
  ['fly 190°', 'fly one niner zero'],
  ['tower 122.1', 'tower one two two point one'],
  ['squawk 4509', 'squawk four five zero niner'],
  ['runway 9L', 'runway niner left'],
  ['direct CIKPI', 'direct Cikpi'],
])('pronounces "%s" (AIM 4-2-8 to 4-2-10)', (text, expected) => {
  expect(pronounceText(text)).toBe(expected);
});
