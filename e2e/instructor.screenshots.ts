import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { INSTRUCTOR_PROFILE, linkStudent, LONG_NAME } from './support/people';
import { TestAccount } from './support/test-account';

const chooseTab = (app: AppDriver, name: string) => app.page.getByRole('radio', { name }).click();

test('a roster and its homework', async ({ app }) => {
  await app.signIn({ email: 'instructor@runup.test' });
  await app.open('Roster');
  await app.getText('Marcus Bell').waitFor();
  await app.capture('instructor-roster');

  await app.getButton(/^Elena Ortiz/).click();
  await app.getText('Activity').waitFor();
  await app.capture('instructor-student-overview');
  await app.getButton('View pilot card').scrollIntoViewIfNeeded();
  await app.capture('instructor-student-path');
  await chooseTab(app, 'Readiness');
  await app.capture('instructor-student-readiness');
  await chooseTab(app, 'Results');
  await app.capture('instructor-student-results');
  await app.getButton('Back').click();

  await chooseTab(app, 'Homework');
  await app.getButton(/1 more/).waitFor();
  await app.capture('instructor-assignments');
  await app.getButton(/1 more/).click();
  await app.getButton('Edit').waitFor();
  await app.capture('instructor-assignment');

  await app.getButton('Edit').click();
  await app.getButton('Choose work').waitFor();
  await app.capture('instructor-assignment-form');
  await app.getButton(/^\d students?/).click();
  await app.capture('instructor-student-picker');
  await app.getButton(/^Done \(/).click();
  await app.getButton('Choose work').click();
  await app.getText(/^Unit 1/).waitFor();
  await app.capture('instructor-item-picker');
});

test('an empty roster', async ({ app }) => {
  await app.signIn({ profile: INSTRUCTOR_PROFILE });
  await app.open('Roster');
  await app.getText('Add your first student').waitFor();
  await app.capture('instructor-roster-empty');

  await app.getButton('Add a student').click();
  await app.page.getByLabel('Student code').fill('000000');
  await app.getButton(/^Add$/).click();
  await app.page.getByRole('alert').waitFor();
  await app.capture('instructor-unknown-code');
});

test('a new student with a long name', async ({ app }) => {
  const instructor = await app.signIn({ profile: INSTRUCTOR_PROFILE });
  await linkStudent(instructor, await TestAccount.create({ profile: { displayName: LONG_NAME } }));
  await app.open('Roster');
  await app.getText(LONG_NAME).waitFor();
  await app.capture('instructor-roster-long-name');

  await app.getButton(/^Maximiliana/).click();
  await chooseTab(app, 'Results');
  await app.capture('instructor-student-empty');
  await app.getButton('Remove student').click();
  await app.capture('instructor-remove-student');
  await app.getButton('Cancel').click();
  await app.getButton('Back').click();

  await chooseTab(app, 'Homework');
  await app.getText('No homework yet').waitFor();
  await app.capture('instructor-assignments-empty');
  await app.getButton('Assign homework').click();
  await app.getButton(/^Assign$/).click();
  await app.capture('instructor-assignment-invalid');
});

test('a roster without an answer from the server', async ({ app }) => {
  await app.signIn({ profile: INSTRUCTOR_PROFILE });
  await app.stallRequests('/students');
  await app.failRequests('/homework');
  await app.open('Roster');
  await app.getText('Instructor portal').waitFor();
  await app.capture('instructor-loading');

  await chooseTab(app, 'Homework');
  await app.getButton('Retry').waitFor();
  await app.capture('instructor-error');

  await app.setOffline(true);
  await app.getButton('Retry').click();
  await app.getText('Needs connection').waitFor();
  await app.capture('instructor-offline');
});

test('a student with homework', async ({ app }) => {
  await app.signIn({ email: 'aisha.grant@runup.test' });
  await app.open();
  await app.getButton('Open homework').waitFor();
  await app.capture('instructor-homework-on-path');
  await app.getButton('Open homework').click();
  await app.capture('instructor-homework');
  await app.getButton('All homework').click();
  await app.capture('instructor-my-instructors');
});

test('a student without homework', async ({ app }) => {
  const student = await app.signIn();
  await app.open('Homework', { homeworkId: 'withdrawn' });
  await app.getButton('All homework').waitFor();
  await app.capture('instructor-homework-withdrawn');

  await app.getButton('All homework').click();
  await app.capture('instructor-my-instructors-empty');

  const profile = { ...INSTRUCTOR_PROFILE, displayName: LONG_NAME };
  await linkStudent(await TestAccount.create({ profile }), student);
  await app.getText(LONG_NAME).scrollIntoViewIfNeeded();
  await app.capture('instructor-my-instructors-long-name');
});
