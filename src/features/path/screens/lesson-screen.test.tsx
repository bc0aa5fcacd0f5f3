import { fireEvent, screen } from '@testing-library/react-native';

import { createTestCourse } from '@/study/testing/create-test-course';
import { renderApp } from '@/testing/render-app';

// One unit with one lesson of five questions.
const course = createTestCourse({ unitCount: 1, lessonsPerUnit: 1, questionsPerLesson: 5 });
const assets = { readJson: async () => course };

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function answerQuestions(results: boolean[]) {
  for (const isCorrect of results) {
    fireEvent.press(
      await screen.findByRole('radio', { name: isCorrect ? /Correct choice/ : /First distractor/ }),
    );
    await pressButton('Check');
    await pressButton(isCorrect ? 'Continue' : 'Got it');
  }
}

async function startLesson() {
  const params = { courseId: course.id, lessonId: 'lesson-0-0' };
  const result = await renderApp({ route: 'Lesson', params, services: { assets } });
  await pressButton('Start lesson');
  return result;
}

describe('a lesson', () => {
  it('asks a miss again, for no XP', async () => {
    await startLesson();
    await answerQuestions([false, true, true, true, true]);
    expect(screen.getByText('Second try')).toBeOnTheScreen();

    await answerQuestions([true]);

    expect(await screen.findByLabelText('XP, +90')).toBeOnTheScreen();
  });

  it('keeps the answers when saving fails, and saves them on a retry', async () => {
    const { account } = await startLesson();
    jest.spyOn(account, 'addAttempt').mockRejectedValueOnce(new Error('storage is full'));
    await answerQuestions([true, true, true, true, true]);

    await pressButton('Retry');

    expect(await screen.findByLabelText('XP, +100')).toBeOnTheScreen();
  });
});

describe('a unit checkride', () => {
  async function renderPath() {
    const storeReview = { requestReview: jest.fn(async () => undefined) };
    await renderApp({ services: { assets, storeReview } });
    return storeReview;
  }

  async function takeCheckride(results: boolean[], expectedTitle: string) {
    await pressButton(/^Unit checkride/);
    await pressButton('Start checkride');
    await answerQuestions(results);
    await screen.findByText(expectedTitle);
    await pressButton('Continue');
  }

  it('passes at 80% and asks for a store review only once', async () => {
    const storeReview = await renderPath();

    await takeCheckride([true, true, true, true, false], 'Checkride passed!');
    await takeCheckride([true, true, true, true, true], 'Checkride passed!');

    expect(storeReview.requestReview).toHaveBeenCalledTimes(1);
  });

  it('fails under 80% and asks for no store review', async () => {
    const storeReview = await renderPath();

    await takeCheckride([true, true, true, false, false], 'Go around');

    expect(storeReview.requestReview).not.toHaveBeenCalled();
  });
});
