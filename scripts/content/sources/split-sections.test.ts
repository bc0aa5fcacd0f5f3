import { splitOversizedSections } from './split-sections';

function splitChapter(introduction: string, laterPageLabel = '18-9') {
  return splitOversizedSections([
    {
      page_label: '18-1',
      heading: 'Emergencies',
      text: `${introduction}\nFire\nShut off the fuel.`,
    },
    { page_label: laterPageLabel, heading: 'Fire', text: 'Figure 18-7.' },
  ]).map(({ text }) => text);
}

const LONG_INTRODUCTION = 'word '.repeat(11_000);

it("moves the text under a later section's heading to that section", () => {
  expect(splitChapter(LONG_INTRODUCTION)).toEqual([
    LONG_INTRODUCTION,
    'Fire\nShut off the fuel.\nFigure 18-7.',
  ]);
});

it('leaves a section of ordinary length whole', () => {
  expect(splitChapter('Short.')[1]).toBe('Figure 18-7.');
});

it('moves no text into another chapter', () => {
  expect(splitChapter(LONG_INTRODUCTION, '19-1')[1]).toBe('Figure 18-7.');
});
