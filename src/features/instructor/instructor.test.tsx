import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation-ref';
import { renderApp } from '@/testing/render-app';

const CHECKLIST = {
  kind: 'checklist',
  title: 'Cessna 152: Engine fire',
  subjectId: 'cessna-152/fire',
};
const records = {
  instructorLinks: {
    link: { instructorId: 'dana', displayName: 'Dana Reed', createdAt: '2020-01-01T00:00:00Z' },
  },
  homework: {
    first: {
      linkId: 'link',
      title: CHECKLIST.title,
      note: '',
      dueDate: '2020-01-08',
      tasks: [{ item: CHECKLIST, assignedAt: '2020-01-01T00:00:00Z' }],
    },
  },
};

it('shows the code, instructors and overdue homework offline', async () => {
  await renderApp({ route: 'MyInstructors', records });

  expect(await screen.findByLabelText('Your student code: K 7 M 4 X P')).toBeOnTheScreen();
  expect(screen.getByText('Dana Reed')).toBeOnTheScreen();
  expect(screen.getByText('Overdue · Was due Jan 8')).toBeOnTheScreen();
});

it('opens an assigned checklist as homework, which is never locked', async () => {
  await renderApp({ route: 'Homework', params: { homeworkId: 'first' }, records });

  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Checklist',
    params: { aircraftId: 'cessna-152', procedureId: 'fire', isHomework: true },
  });
});

it('says that the roster needs a connection', async () => {
  await renderApp({ route: 'Roster', profile: { role: 'instructor' } });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
