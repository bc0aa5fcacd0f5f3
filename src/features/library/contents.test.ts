import { findDocument } from '@/content/documents';

import { findAdjacentEntries, findContentsEntry, groupContents } from './contents';

const SECTIONS = [{ locator: '91.15' }, { locator: '91.155' }, { locator: '91.157' }];
const PAGES = [
  { locator: '7-8', heading: 'Carburetors' },
  { locator: '7-9', endLocator: '7-12' },
  { locator: '8-1' },
];

it.each(['91.155', '§ 91.155(a)', '155'])('goes to section 91.155 for "%s"', (text) => {
  expect(findContentsEntry({ locatorKind: 'section' }, SECTIONS, text)?.locator).toBe('91.155');
});

it('accepts a space in place of the hyphen of a page label', () => {
  expect(findContentsEntry({ locatorKind: 'page' }, PAGES, '7 8')?.locator).toBe('7-8');
});

it('goes to the entry that spans a page', () => {
  expect(findContentsEntry({ locatorKind: 'page' }, PAGES, '7-11')?.locator).toBe('7-9');
});

it.each(['7-13', '', 'x'])('finds no page for "%s"', (text) => {
  expect(findContentsEntry({ locatorKind: 'page' }, PAGES, text)).toBeUndefined();
});

it('groups pages by chapter', () => {
  expect(groupContents(findDocument('phak'), PAGES).map(({ title }) => title)).toEqual([
    'Aircraft Systems',
    'Flight Instruments',
  ]);
});

it('titles a page without a heading after the previous one', () => {
  expect(groupContents(findDocument('phak'), PAGES)[0].entries[1].heading).toBe(
    'Carburetors, continued',
  );
});

it('has no next entry after the last', () => {
  expect(findAdjacentEntries(PAGES, '8-1')).toEqual({ previous: PAGES[1], next: undefined });
});
