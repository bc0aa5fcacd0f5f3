import { randomUUID } from 'node:crypto';

import { createAttempt } from '@/testing/fixtures';

import { course, firstLesson, getDate } from './support/study';
import { expect, test } from './support/fixtures';
import { INSTRUCTOR_PROFILE, readStudentCode } from './support/people';
import { TestAccount } from './support/test-account';

test('acceptance 10 an instructor adds a student by code, and homework shows on their path', async ({
  app,
  secondApp: studentApp,
}) => {
  const student = await studentApp.signIn({ profile: { displayName: 'Sam Lee' } });
  await app.signIn({ profile: INSTRUCTOR_PROFILE });
  await Promise.all([studentApp.open(), app.open('Roster')]);
  await expect(studentApp.getText(firstLesson.title.en)).toBeVisible();

  await app.getButton('Add a student').click();
  await app.page.getByLabel('Student code').fill((await readStudentCode(student)).toLowerCase());
  await app.getButton(/^Add$/).click();
  await app.getButton(/^Sam Lee, No activity yet/).click();
  await app.getButton('Assign homework').click();
  await app.getButton('Choose work').click();
  await app.page.getByRole('checkbox', { name: firstLesson.title.en }).first().click();
  await app.getButton('Done (1)').click();
  await app.page.getByLabel('Note (optional)').fill('Before Saturday, please');
  await app.getButton(/^Assign$/).click();

  await expect(studentApp.getText(`Homework: ${firstLesson.title.en}`)).toBeVisible();
  await studentApp.getButton('Open homework').click();
  await expect(studentApp.getText('Before Saturday, please')).toBeVisible();

  await student.saveAttempts([
    createAttempt({
      kind: 'lesson',
      courseId: course.id,
      subjectId: firstLesson.id,
      finishedAt: new Date().toISOString(),
    }),
  ]);
  await expect(studentApp.getText('All done!')).toBeVisible();
  await expect(app.getText(/^Done · Due/)).toBeVisible();
});

test('a student unlinks an instructor and changes the code', async ({ app }) => {
  const student = await app.signIn();
  const instructor = await TestAccount.create({ profile: INSTRUCTOR_PROFILE });
  const code = await readStudentCode(student);
  await instructor.call('POST', '/links', { code });
  await app.open('Inbox');

  await app.getButton(/^Dana Reed added you as a student/).click();
  await app.getButton('Unlink Dana Reed').click();
  await app.getButton('Unlink instructor').click();
  await expect(app.getText('No instructor yet')).toBeVisible();
  await app.getButton('Change code').click();
  await app.getButton('Get a new code').click();

  await expect(app.page.getByLabel(`Your student code: ${[...code].join(' ')}`)).toBeHidden();
  expect(await instructor.call('GET', '/students')).toEqual({ students: [] });
});

test('an instructor edits and withdraws homework', async ({ app }) => {
  const instructor = await app.signIn({ profile: INSTRUCTOR_PROFILE });
  const code = await readStudentCode(await TestAccount.create());
  const { id: studentId } = await instructor.call('POST', '/links', { code });
  const items = [{ kind: 'knowledge', title: 'Knowledge test', courseId: course.id }];
  await instructor.call('POST', '/homework', {
    id: randomUUID(),
    studentIds: [studentId],
    items,
    dueDate: getDate(3),
    note: '',
  });
  await app.open('Roster');

  await app.page.getByRole('radio', { name: 'Homework' }).click();
  await app.getButton(/^Knowledge test, Due/).click();
  await app.getButton('Edit').click();
  await app.getButton('Choose work').click();
  await app.page.getByRole('radio', { name: 'Checklists' }).click();
  await app.page
    .getByRole('checkbox', { name: /Cessna/ })
    .first()
    .click();
  await app.getButton('Done (2)').click();
  await app.getButton('Save').click();
  await expect(app.getText('0 of 2 done')).toBeVisible();

  await app.getButton('Withdraw').click();
  await app.getButton('Withdraw homework').click();
  await expect(app.getText('No homework yet')).toBeVisible();
});
