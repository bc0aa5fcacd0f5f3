import { test } from './support/fixtures';

test('instructor portal', async ({ app }) => {
  const chooseTab = (name: string) => app.page.getByRole('radio', { name }).click();
  await app.signIn({ email: 'instructor@runup.test' });
  await app.open('Roster');
  await app.getText('Marcus Bell').waitFor();
  await app.capture('instructor-roster');
  await chooseTab('Homework');
  await app.capture('instructor-assignments');
  await app.getButton(/1 more/).click();
  await app.capture('instructor-assignment');
  await app.getButton('Edit').click();
  await app.capture('instructor-assignment-form');
  await app.getButton('Choose work').click();
  await app.capture('instructor-item-picker');

  await app.open('Roster');
  await app.getButton(/^Elena Ortiz/).click();
  await app.capture('instructor-student-overview');
  await chooseTab('Readiness');
  await app.capture('instructor-student-readiness');
  await chooseTab('Results');
  await app.capture('instructor-student-results');
});

test('empty roster', async ({ app }) => {
  await app.signIn({ profile: { role: 'instructor' } });
  await app.open('Roster');
  await app.getText('Add your first student').waitFor();
  await app.capture('instructor-roster-empty');
  await app.getButton('Add a student').click();
  await app.page.getByLabel('Student code').fill('000000');
  await app.getButton(/^Add$/).click();
  await app.capture('instructor-unknown-code');
});

test('student homework', async ({ app }) => {
  await app.signIn({ email: 'aisha.grant@runup.test' });
  await app.open();
  await app.getButton('Open homework').waitFor();
  await app.capture('instructor-homework-on-path');
  await app.getButton('Open homework').click();
  await app.capture('instructor-homework');
  await app.getButton('All homework').click();
  await app.capture('instructor-my-instructors');
});
