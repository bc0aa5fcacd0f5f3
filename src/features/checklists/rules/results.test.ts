import { createSeededRandom } from '@/utils/random';

import { pickDrillProcedure } from './pick-drill-procedure';
import { applyChecklistAttempt, createChecklistResults } from './results';

function buildResults(...attempts) {
  const results = createChecklistResults();
  for (const [procedureId, scorePercent, details] of attempts) {
    applyChecklistAttempt(results, {
      kind: 'checklist',
      subjectId: `cessna-152/${procedureId}`,
      scorePercent,
      details,
    });
  }
  return results;
}

it('keeps the best result of each mode', () => {
  const results = buildResults(
    ['fire', 80, { mode: 'recall' }],
    ['fire', 60, { mode: 'recall' }],
    ['fire', 50, { mode: 'test' }],
  );
  expect(results.bySubjectId['cessna-152/fire']).toEqual({
    bestRecallPercent: 80,
    bestRunPercent: 50,
    latestPercent: 50,
  });
});

it('leaves guided runs out of the best results', () => {
  expect(buildResults(['fire', 100, { mode: 'guided' }]).bySubjectId).toEqual({});
});

it('records the reaction times of surprise drills only', () => {
  const results = buildResults(
    ['fire', 100, { mode: 'test', reactionSec: 1 }],
    ['fire', 100, { mode: 'drill', reactionSec: 2.5 }],
  );
  expect(results.reactionTimesByAircraftId).toEqual({ 'cessna-152': [2.5] });
});

it('draws a weak procedure far more often than a mastered one, but draws both', () => {
  const results = buildResults(['weak', 30, { mode: 'test' }], ['mastered', 100, { mode: 'test' }]);
  const random = createSeededRandom('drill');
  const drawnIds = Array.from(
    { length: 200 },
    () =>
      pickDrillProcedure('cessna-152', [{ id: 'weak' }, { id: 'mastered' }], results, random).id,
  );
  const masteredCount = drawnIds.filter((id) => id === 'mastered').length;
  expect(masteredCount).toBeGreaterThan(0);
  expect(masteredCount).toBeLessThan(50);
});
