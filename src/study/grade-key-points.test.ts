import { createKeyPointGrader } from './grade-key-points';

const gradeAnswer = createKeyPointGrader([['AOA', 'angle of attack']]);

const matchesPhrase = (answer: string, phrase: string) =>
  gradeAnswer(answer, [{ text: '', phrases: [phrase] }])[0];

describe('createKeyPointGrader', () => {
  it.each([
    ['another word order and ending', 'the collective is lowered', 'lower collective'],
    ['an equivalent', 'it exceeds the critical AOA', 'critical angle of attack'],
    ['a spoken number', 'forty five minutes at night', 'night 45'],
    ['a spoken altitude', 'twelve thousand five hundred feet', '12500'],
    ['a spoken frequency', 'one two one point five', '121.5'],
    ['a number after a comma', 'By day, 30. At night, 45 minutes', 'night 45'],
    ['a limit stated with "no"', 'no more than 400 feet', '400'],
    ['a limit stated with "not"', 'do not exceed 87 knots', '87'],
    ['a required negation', 'you can’t land there', 'not land'],
    ['a point after a negated clause', 'not the throttle, the collective', 'collective'],
  ])('accepts %s', (_, answer, phrase) => {
    expect(matchesPhrase(answer, phrase)).toBe(true);
  });

  it.each([
    ['a wrong number', '40 minutes at night', 'night 45'],
    ['a number that contains the right one', '145 minutes', '45'],
    ['swapped numbers', '45 minutes by day and 30 at night', 'day 30'],
    ['swapped numbers without punctuation', '45 day 30 night', 'night 45'],
    ['a negation', 'I would not lower the collective', 'lower collective'],
    ['a contracted negation', "you don't need a clearance", 'clearance'],
    ['a missing negation', 'you can land there', 'not land'],
    ['a word inside another', 'the air is unstable', 'stable'],
    ['an empty answer', '', 'drag'],
  ])('rejects %s', (_, answer, phrase) => {
    expect(matchesPhrase(answer, phrase)).toBe(false);
  });
});
