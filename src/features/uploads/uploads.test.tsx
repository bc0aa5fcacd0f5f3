import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PickedFile } from '@/services/file-picker';
import { createConnectivity } from '@/testing/create-test-services';
import { renderApp } from '@/testing/render-app';

const checklist = {
  title: 'Club checklist',
  pageCount: 1,
  tabs: [
    {
      id: 'normal',
      name: 'Normal',
      category: 'normal',
      items: [
        { id: '1', section: 'Run-up', action: 'Throttle', response: '17OO RPM', isUncertain: true },
        { id: '2', section: 'Run-up', action: 'Magnetos', response: 'CHECK' },
      ],
    },
  ],
};

function renderChecklist() {
  return renderApp({
    route: 'OwnChecklist',
    params: { checklistId: 'club' },
    records: { ownChecklists: { club: checklist } },
  });
}

it('clears the mark of an uncertain item that the user corrects', async () => {
  await renderChecklist();

  fireEvent.press(await screen.findByRole('button', { name: /17OO RPM, Check against page/ }));
  fireEvent.changeText(await screen.findByLabelText('Response'), '1700 RPM');
  fireEvent.press(screen.getByRole('button', { name: 'Confirm and save' }));

  expect(await screen.findByRole('button', { name: 'Throttle, 1700 RPM' })).toBeOnTheScreen();
});

it('keeps a change to another field that syncs while the item form is open', async () => {
  const { account } = await renderChecklist();
  fireEvent.press(await screen.findByRole('button', { name: 'Magnetos, CHECK' }));
  fireEvent.changeText(await screen.findByLabelText('Response'), 'BOTH');
  const fields = JSON.parse(JSON.stringify(checklist).replace('Magnetos', 'Ignition'));
  await act(() =>
    account.records.putConfirmed([
      { collection: 'ownChecklists', id: 'club', fields, deleted: false, sequence: 2 },
    ]),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Ignition, BOTH' })).toBeOnTheScreen();
});

it('opens a section in Recall', async () => {
  await renderChecklist();

  fireEvent.press(await screen.findByRole('button', { name: 'Practice Run-up' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Recall' }));

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});

it('shares a PDF named after the checklist', async () => {
  const { services } = await renderChecklist();

  fireEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));

  await waitFor(() =>
    expect(services.exporter.sharePdf).toHaveBeenCalledWith({
      fileName: 'Club checklist.pdf',
      html: expect.stringContaining('Magnetos'),
    }),
  );
});

it('needs a connection to upload', async () => {
  await renderApp({ route: 'UploadChecklist' });

  expect(await screen.findByText(/read on our server/)).toBeOnTheScreen();
});

describe('choosing pages', () => {
  const photo = { uri: 'file:///1.jpg', name: '1.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 };

  async function takePhoto(result: PickedFile[] | 'denied') {
    const { services } = await renderApp({
      route: 'UploadChecklist',
      services: { connectivity: createConnectivity(true) },
    });
    jest.mocked(services.filePicker.takePhoto).mockResolvedValue(result);
    fireEvent.press(await screen.findByRole('button', { name: /Take a photo/ }));
  }

  it('offers existing photos when the camera is denied', async () => {
    await takePhoto('denied');

    expect(await screen.findByText('The camera is off for Runup')).toBeOnTheScreen();
  });

  it('asks before it discards a photo', async () => {
    await takePhoto([photo]);
    await screen.findByText('Photo 1');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
