import { createSeededRandom } from '@/utils/random';

import { buildQuiz } from './quiz';
import { AIRCRAFT_IDS, loadHandbook } from './testing/load-handbooks';

it.each(AIRCRAFT_IDS)(
  'asks 8 questions about %s, each with the answer among 3 distinct choices',
  (aircraftId) => {
    const { knowledge } = loadHandbook(aircraftId);
    for (const seed of ['a', 'b', 'c', 'd', 'e']) {
      const questions = buildQuiz(knowledge, createSeededRandom(seed));
      expect(
        questions.filter(
          ({ choices, answer }) => new Set(choices).size === 3 && choices.includes(answer),
        ),
      ).toHaveLength(8);
    }
  },
);

it('puts the answer in the middle in fewer than half of the questions', () => {
  const random = createSeededRandom('rank');
  const questions = AIRCRAFT_IDS.flatMap((id) => buildQuiz(loadHandbook(id).knowledge, random));
  const middleCount = questions.filter(({ choices, answer }) => choices[1] === answer).length;
  expect(middleCount / questions.length).toBeLessThan(0.5);
});
