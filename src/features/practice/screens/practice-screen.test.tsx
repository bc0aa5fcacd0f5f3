import { fireEvent, screen } from '@testing-library/react-native';

import { createTestAnswer, createTestCourse } from '@/study/testing/create-test-course';
import { createAttempt } from '@/testing/fixtures';
import { renderApp } from '@/testing/render-app';

const format = {
  testCode: 'PAR',
  title: 'Private',
  acsPrefix: 'PA',
  questionCount: 6,
  timeLimitMinutes: 120,
  formerTimeLimitMinutes: 150,
};
const course = { ...createTestCourse({ unitCount: 2, lessonsPerUnit: 1 }), tests: [format] };
const services = { assets: { readJson: async () => course } };
const answers = Object.values(course.questions)
  .slice(0, 4)
  .map((question) => createTestAnswer(question, false));
const attempts = [createAttempt({ localDate: '2020-01-01', answers })];

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows the due reviews on the Path', async () => {
  await renderApp({ services, attempts });
  expect(await screen.findByText('4 questions due today')).toBeOnTheScreen();
});

it('keeps the answers of a drill that is closed early', async () => {
  await renderApp({ route: 'Drill', services });
  fireEvent.press(await screen.findByRole('radio', { name: /Correct choice/ }));
  await pressButton('Check');

  await pressButton('Close');

  expect(await screen.findByLabelText('XP, +10')).toBeOnTheScreen();
});

it('drills a bookmarked question', async () => {
  const records = {
    questionBookmarks: { 'lesson-1-0-question-7': { createdAt: '2027-01-11T12:00:00Z' } },
  };
  await renderApp({ route: 'Drill', params: { mode: 'bookmarked' }, services, records });
  expect(await screen.findByText('Stem of lesson-1-0-question-7')).toBeOnTheScreen();
});

it('offers 150 minutes for the private test', async () => {
  await renderApp({ route: 'TestBriefing', params: { kind: 'knowledge' }, services });

  fireEvent.press(await screen.findByRole('switch', { name: /Allow 150 minutes/ }));

  expect(screen.getByLabelText('Minutes, 150')).toBeOnTheScreen();
});

it('locks readiness for a free account', async () => {
  await renderApp({ route: 'Readiness', services, attempts });
  expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
});

it('shows the sample size of an area with too few answers', async () => {
  await renderApp({ route: 'Readiness', services, attempts, isPro: true });
  expect(await screen.findByText('Not enough answers (4)')).toBeOnTheScreen();
});

it('asks for a new checkride date when the old one has passed', async () => {
  await renderApp({ route: 'Countdown', services, profile: { checkrideDate: '2020-01-01' } });
  expect(await screen.findByRole('button', { name: /^New checkride date/ })).toBeOnTheScreen();
});

it('starts the path after the units that placement skipped', async () => {
  const details = { skippedUnitIds: ['unit-0'] };
  await renderApp({
    services,
    attempts: [createAttempt({ kind: 'placement', courseId: course.id, details })],
  });
  expect(await screen.findByRole('button', { name: /^lesson-1-0, Up next/ })).toBeOnTheScreen();
});
