import { parsePageBlocks } from './page-blocks';

const REGULATION = { locatorKind: 'section', shelf: 'regulations' } as const;
const HANDBOOK = { locatorKind: 'page', shelf: 'handbooks' } as const;
const PROSE =
  'The carburetor mixes the fuel and the air before this mixture enters the intake manifold of the engine.';

const parseLines = (lines: string[], kind = HANDBOOK) =>
  parsePageBlocks({ locator: '7-8', text: lines.join('\n') }, kind);

it('separates the marker and indentation of a regulation paragraph', () => {
  expect(parseLines(['    (ii) At night.'], REGULATION)).toEqual([
    { type: 'paragraph', marker: '(ii)', indentLevel: 2, text: 'At night.' },
  ]);
});

it('marks the first and last rows of a table', () => {
  expect(parseLines(['| Airspace | Visibility |', '| Class B | 3 |'], REGULATION)).toMatchObject([
    { cells: ['Airspace', 'Visibility'], isFirst: true, isLast: false },
    { cells: ['Class B', '3'], isFirst: false, isLast: true },
  ]);
});

it('drops the printed page label and image references', () => {
  expect(parseLines(['7-8', '[image: figures/a.webp]'])).toEqual([]);
});

it('joins a list marker with the text on the next line', () => {
  expect(parseLines(['1.', PROSE])).toMatchObject([{ marker: '1.', text: PROSE }]);
});

it('joins a sentence that wraps after a hyphen', () => {
  expect(parseLines(['Act as pilot-in-', 'command.'])).toMatchObject([
    { text: 'Act as pilot-in-command.' },
  ]);
});

it('takes a title above prose for a heading', () => {
  expect(parseLines(['Carburetor Systems', PROSE])[0]).toEqual({
    type: 'heading',
    text: 'Carburetor Systems',
  });
});

it('groups the labels of a figure', () => {
  expect(
    parseLines([
      'Fuel inlet',
      'Air inlet',
      'Venturi',
      'Air bleed',
      'Figure 7-10. Float-type carburetor.',
    ]),
  ).toMatchObject([
    { type: 'figureLabels', text: 'Fuel inlet · Air inlet · Venturi · Air bleed' },
    { type: 'caption' },
  ]);
});
