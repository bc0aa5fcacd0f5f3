import { detectPageLabels } from './page-labels';

it('ignores numbers that do not continue the sequence', () => {
  expect(detectPageLabels(['AC 61-65 7-8', 'AC 61-65 7-9'])).toEqual(['7-8', '7-9']);
});

it('infers the label of a full-page figure', () => {
  expect(detectPageLabels(['7-8', '', '7-10'])).toEqual(['7-8', '7-9', '7-10']);
});

it("labels a chapter's first page but not the front matter", () => {
  expect(detectPageLabels(['iv', '', '1-2', '1-3'])).toEqual([null, '1-1', '1-2', '1-3']);
});
