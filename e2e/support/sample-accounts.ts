import { createAttempt } from '@/testing/fixtures';

import { planRoute } from '../fly-actions';
import type { AppDriver } from './app-driver';
import { course, createAnswers, getDate } from './study';
import { TestAccount } from './test-account';
import { printSchoolChecklist, uploadPdf } from './uploads';

const TEST_QUESTION_COUNT = 60;

export type SampleIds = Awaited<ReturnType<typeof prepareStudent>> &
  Awaited<ReturnType<typeof prepareInstructor>>;

/** Signs in to the seeded Pro account and adds a test result, a plan and an uploaded checklist. */
export async function prepareStudent(app: AppDriver) {
  const account = await app.signIn({ email: 'pro@runup.test' });
  const questions = Object.values(course.questions).filter(({ templateId }) => !templateId);
  const attempt = createAttempt({
    kind: 'knowledge',
    courseId: course.id,
    localDate: getDate(0),
    answers: createAnswers(questions.slice(0, TEST_QUESTION_COUNT), 4),
  });
  await account.saveAttempts([attempt]);

  await app.openSynced('Fly');
  await planRoute(app, 'KPAO KLVK KTCY');
  await app.openTab('Checklists');
  await app.getButton(/Cessna 172S/).click();
  await app.getText('Engine and power failures').waitFor();
  await app.open('UploadChecklist');
  await uploadPdf(app, await printSchoolChecklist(app.page));
  await app.getButton('Open checklist').waitFor({ timeout: 60_000 });

  const checklistId = new URL(app.page.url()).searchParams.get('jobId');
  const { checklist } = await account.call('GET', `/uploads/${checklistId}`);
  const { records } = await account.readChanges();
  return {
    attemptId: attempt.id,
    localDate: attempt.localDate,
    checklistId,
    tabId: checklist.tabs[0].id,
    itemId: checklist.tabs[0].items[0].id,
    homeworkId: records.find(({ collection }) => collection === 'homework').id,
  };
}

/** Signs in to the seeded instructor's account. */
export async function prepareInstructor(app: AppDriver) {
  const account = await TestAccount.create({ email: 'instructor@runup.test' });
  await app.signIn(account);
  await app.openSynced();
  const [assignment] = (await account.call('GET', '/homework')).assignments;
  return { assignmentId: assignment.id, studentId: assignment.students[0].id };
}
