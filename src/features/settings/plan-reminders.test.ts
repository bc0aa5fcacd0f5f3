import { planReminders } from './plan-reminders';

const NOW = new Date('2027-01-11T12:00');
const PREFERENCES = { daily: false, time: '18:30', homework: true, friends: true };
const HOMEWORK = { id: 'a', title: 'Class B', dueDate: '2027-01-13' };

it('repeats the daily reminder at the chosen time', () => {
  const [reminder] = planReminders({ ...PREFERENCES, daily: true }, [], NOW);

  expect(reminder.trigger).toEqual({ type: 'daily', hour: 18, minute: 30 });
});

it('reminds of homework on the day before and on the morning that it is due', () => {
  const dates = planReminders(PREFERENCES, [HOMEWORK], NOW).map(({ trigger }) => trigger.date);

  expect(dates).toEqual([new Date('2027-01-12T18:30'), new Date('2027-01-13T09:00')]);
});

it('opens the homework from its reminder', () => {
  expect(planReminders(PREFERENCES, [HOMEWORK], NOW)[0].url).toBe('runup://homework?homeworkId=a');
});

it.each([
  ['completed', { completedAt: '2027-01-10T10:00:00Z' }],
  ['overdue', { dueDate: '2027-01-10' }],
])('plans nothing for %s homework', (_name, fields) => {
  expect(planReminders(PREFERENCES, [{ ...HOMEWORK, ...fields }], NOW)).toEqual([]);
});

it('plans nothing for homework when its reminders are off', () => {
  expect(planReminders({ ...PREFERENCES, homework: false }, [HOMEWORK], NOW)).toEqual([]);
});

it("stays under iOS's limit of 64 pending notifications", () => {
  const homework = Array.from({ length: 100 }, (_, index) => ({ ...HOMEWORK, id: `${index}` }));

  expect(planReminders({ ...PREFERENCES, daily: true }, homework, NOW).length).toBeLessThan(64);
});
