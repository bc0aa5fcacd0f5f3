import { findOpeningBlockIndex, fitKeyTerms, splitByKeyTerms } from './key-terms';

const listHighlights = (text: string, keyTerms: string[]) =>
  splitByKeyTerms(text, keyTerms).flatMap((segment) => (segment.isKeyTerm ? [segment.text] : []));
const createParagraph = (text: string) => ({ type: 'paragraph', text, indentLevel: 0 });

it('matches regardless of case, dashes and quotes', () => {
  expect(listHighlights('The Pilot’s go–around', ["pilot's go-around"])).toEqual([
    'Pilot’s go–around',
  ]);
});

it('treats regular expression syntax as text', () => {
  expect(listHighlights('See (a)(1) or a1', ['(a)(1)'])).toEqual(['(a)(1)']);
});

it('does not match inside a word', () => {
  expect(listHighlights('Notice the ice', ['ice'])).toEqual(['ice']);
});

it('highlights nothing for an empty key term', () => {
  expect(listHighlights('Text', [''])).toEqual([]);
});

it('opens at the top when the key terms are on the first screen', () => {
  expect(
    findOpeningBlockIndex([createParagraph('Intro'), createParagraph('stall')], ['stall']),
  ).toBeUndefined();
});

it('opens at the heading above distant key terms', () => {
  const blocks = [
    createParagraph('x'.repeat(1000)),
    { type: 'heading', text: 'Spins' },
    createParagraph('stall'),
  ];
  expect(findOpeningBlockIndex(blocks, ['stall'])).toBe(1);
});

it('shortens a key term that runs across two blocks', () => {
  const blocks = [createParagraph('The traffic advisory'), createParagraph('Frequency')];
  expect(fitKeyTerms(blocks, ['traffic advisory frequency'])).toEqual(['traffic advisory']);
});
