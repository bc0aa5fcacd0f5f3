import { createAirportData } from '@/testing/airport-fixture';

import { buildRoute } from './route/build-route';
import { buildSteps } from './steps/build-steps';

const data = createAirportData();
const [approach] = data.approaches;
const steps = buildSteps(buildRoute(data, approach, 'WP1'), { data, approach });

it('builds one for each numbered runway end', () => {
  expect(data.approaches.map(({ name }) => name)).toEqual(
    ['9L', '27R', '18', '36'].map((id) => `Practice RNAV RWY ${id}`),
  );
});

it('lines the final up with the runway', () => {
  expect(steps[0]).toMatchObject({ course: '090°', distance: '5.0 NM' });
});

it('starts with the briefing and ends with the missed approach', () => {
  expect([...new Set(steps.map(({ segmentLabel }) => segmentLabel))]).toEqual([
    'Briefing',
    'Approach',
    'Final',
    'Missed approach',
  ]);
});

it('says that it has no minimums', () => {
  expect(steps[0].instruction).toContain('has no minimums');
});

it("sets the airport's tower frequency before the final approach fix", () => {
  expect(steps.find(({ title }) => title === 'To WP4').setup).toContain('tower on 118.7');
});
