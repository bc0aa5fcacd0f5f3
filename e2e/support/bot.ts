import type { AppDriver } from './app-driver';

export async function askBot(app: AppDriver, question: string) {
  await app.page.getByLabel('Your question').fill(question);
  await app.getButton('Send').click();
}

/** Of the private airplane course's oral questions, only the one on closing a flight plan has this code. */
export const FLIGHT_PLAN_REPORT = { 'private-airplane': { acsCodes: ['PA.I.D.K5'] } };

export async function submitOralAnswer(app: AppDriver, answer: string) {
  await app.page.getByLabel('Your answer').fill(answer);
  await app.getButton('That’s my answer').click();
}
