import { translate } from '../testing/content-fixture';
import { expandTemplate } from './templates';

function createTemplate(maxValue: number) {
  const createDistractor = (value: number) => ({
    text: translate(String(value)),
    rationale: translate('Mistake.'),
  });
  return {
    acsCodes: ['PA.I.D.K3a'],
    source: { doc: 'AIM', locator: '1-1-1', keyTerms: ['term'] },
    difficulty: 2,
    lesson: 'first',
    createVariant(random) {
      const value = random.drawInteger(1, maxValue);
      return {
        stem: translate(`Double ${value}`),
        answer: translate(String(2 * value)),
        distractors: [createDistractor(value + 2), createDistractor(-value)],
        explanation: translate('Multiply.'),
      };
    },
  };
}

const variants = expandTemplate('double', createTemplate(22));

it('expands a template into 20 distinct variants', () => {
  expect(new Set(variants.map(({ stem }) => stem.en)).size).toBe(20);
});

it('gives the same IDs and values in every build', () => {
  expect(variants[19].id).toBe('double-v20');
  expect(expandTemplate('double', createTemplate(22))).toEqual(variants);
});

it('puts the answer at the correct key', () => {
  for (const { stem, choices, correctKey } of variants) {
    const expectedAnswer = String(2 * Number(stem.en.replace('Double ', '')));
    expect(choices.find(({ key }) => key === correctKey).text.en).toBe(expectedAnswer);
  }
});

it('draws again when a distractor equals the answer', () => {
  expect(variants.map(({ stem }) => stem.en)).not.toContain('Double 2');
});

it('stops when the inputs allow no further variant', () => {
  expect(expandTemplate('double', createTemplate(4))).toHaveLength(3);
});
