import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { moveItem, putItem, removeItem, updateSection } from '@/features/uploads/rules/edits';
import { createBlankChecklist, listItems } from '@/features/uploads/rules/own-checklist';
import { createAttempt, createProfile } from '@/testing/fixtures';
import { toCalendarDate } from '@/utils/calendar-date';

import { DevServer } from './testing/dev-server';
import { TestDevice } from './testing/test-device';

const DELETABLE_COLLECTION = 'questionBookmarks';
const createBookmark = (day = 1) => ({ createdAt: `2026-03-0${day}T12:00:00Z` });

let server: DevServer;

beforeAll(async () => {
  server = new DevServer();
  await server.start();
}, 600_000);

afterAll(() => server.remove());

function createLesson(correctCount = 0) {
  const answers = Array.from({ length: correctCount }, (_, index) => ({
    questionId: `live-${index}`,
    chosenKey: 'A',
    correct: true,
  }));
  return createAttempt({
    localDate: toCalendarDate(new Date(Date.now() - 2 * 86_400_000)),
    answers,
    xp: 50 + correctCount * 10,
  });
}

async function createDevices(deviceCount: number) {
  const email = `${randomUUID()}@runup.test`;
  const devices = [];
  while (devices.length < deviceCount) devices.push(await new TestDevice(server.url).signIn(email));
  await devices[0].save('profile', 'me', createProfile());
  await syncInOrder(...devices);
  return devices;
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

/** An even `faultIndex` drops the upload responses; an odd one kills the app at a storage write. */
async function syncWithFault(device, faultIndex: number) {
  if (faultIndex % 2 === 0) device.network = 'dropsUploadResponses';
  else device.remainingWriteCount = Math.floor(faultIndex / 2) % 6;
  await device.sync();
  Object.assign(device, { network: 'online', remainingWriteCount: Infinity });
  await device.launch();
}

async function restoreServer() {
  await server.kill();
  server.runCommand('restore');
  await server.start();
}

describe('attempts', () => {
  it('gives both devices 3 attempts and 410 XP after a repeated upload (case B10)', async () => {
    const [first, second] = await createDevices(2);
    await first.account.addAttempt(createLesson(8));
    await first.account.addAttempt(createLesson(8));
    await second.account.addAttempt(createLesson(10));
    first.network = 'dropsUploadResponses';
    await syncInOrder(second, first);
    first.network = 'online';
    await syncInOrder(first, second);

    for (const device of [first, second]) {
      const { attempts } = await device.account.history.readFrom();
      expect(attempts.map((attempt) => attempt.xp).sort()).toEqual([130, 130, 150]);
    }
  });

  it("replaces the device's XP with the server's", async () => {
    const [device] = await createDevices(1);
    await device.account.addAttempt({ ...createLesson(1), xp: 9999 });
    await device.sync();
    expect((await device.account.history.readFrom()).attempts[0].xp).toBe(60);
  });

  it('recovers an attempt that reached only the outbox before a kill', async () => {
    const [device] = await createDevices(1);
    const lesson = createLesson();
    device.remainingWriteCount = 1;
    await expect(device.account.addAttempt(lesson)).rejects.toThrow('Storage is full');
    device.remainingWriteCount = Infinity;
    await device.launch();
    expect(await device.readAttemptIds()).toEqual([lesson.id]);
  });
});

describe('records', () => {
  it('keeps edits of different fields from two devices', async () => {
    const [first, second] = await createDevices(2);
    await first.save('profile', 'me', { language: 'es' });
    await second.save('profile', 'me', createProfile({ homeAirport: 'KSQL' }));
    await syncInOrder(first, second, first);
    expect((await first.readRows('profile')).me).toMatchObject({
      language: 'es',
      homeAirport: 'KSQL',
    });
  });

  it.each(['edit', 'delete'])(
    'lets an edit beat a concurrent delete when the %s arrives first',
    async (firstArrival) => {
      const [editor, deleter] = await createDevices(2);
      await editor.save(DELETABLE_COLLECTION, 'a', createBookmark(1));
      await syncInOrder(editor, deleter);
      await editor.save(DELETABLE_COLLECTION, 'a', createBookmark(2));
      await deleter.account.records.remove(DELETABLE_COLLECTION, 'a');
      await syncInOrder(firstArrival === 'edit' ? editor : deleter, deleter, editor, deleter);
      expect(await deleter.readRows(DELETABLE_COLLECTION)).toEqual({
        a: { id: 'a', ...createBookmark(2) },
      });
    },
  );

  it('lists a rejected edit and still uploads the next one', async () => {
    const [first, second] = await createDevices(2);
    await first.save('profile', 'me', { language: 'klingon' });
    await first.save('profile', 'me', { homeAirport: 'KSQL' });
    await syncInOrder(first, second);
    expect(first.account.outbox.store.getState().rejectedItems).toHaveLength(1);
    expect((await second.readRows('profile')).me).toMatchObject({
      language: 'en',
      homeAirport: 'KSQL',
    });
  });

  it('does not apply an edit again after its response was dropped', async () => {
    const [first, second] = await createDevices(2);
    await first.save('profile', 'me', { homeAirport: 'KSQL' });
    first.network = 'dropsUploadResponses';
    await syncInOrder(first, second);
    await second.save('profile', 'me', { homeAirport: 'KHAF' });
    first.network = 'online';
    await syncInOrder(second, first);
    expect((await first.readRows('profile')).me.homeAirport).toBe('KHAF');
  });

  it.each([0, 1, 2])('resumes a download that was killed after %i writes', async (writeCount) => {
    const [first, second] = await createDevices(2);
    const lesson = createLesson();
    await first.account.addAttempt(lesson);
    await first.save('profile', 'me', { language: 'es' });
    second.remainingWriteCount = writeCount;
    await syncInOrder(first, second);
    second.remainingWriteCount = Infinity;
    await second.launch();
    await second.sync();
    expect(await second.readAttemptIds()).toEqual([lesson.id]);
    expect((await second.readRows('profile')).me.language).toBe('es');
  });

  it('reports a write to full storage and shows the old value', async () => {
    const [device] = await createDevices(1);
    device.remainingWriteCount = 0;
    await expect(device.save('profile', 'me', { language: 'es' })).rejects.toThrow(
      'Storage is full',
    );
    expect((await device.readRows('profile')).me.language).toBe('en');
  });
});

describe('own checklists', () => {
  const ITEM_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
  const createItem = (id: string) => ({ id, action: id, response: 'SET' });
  const readTabs = async (device) => (await device.readRows('ownChecklists')).club.tabs;
  const editTabs = (device, edit) =>
    device.account.records.update('ownChecklists', 'club', ({ tabs }) => ({ tabs: edit(tabs) }));
  const addItem = (device, id: string) =>
    editTabs(device, (tabs) => putItem(tabs, 'normal', createItem(id)));

  async function createDevicesWithChecklist(deviceCount: number) {
    const devices = await createDevices(deviceCount);
    const { title, tabs } = createBlankChecklist();
    tabs[0].items = ITEM_IDS.map(createItem);
    await devices[0].save('ownChecklists', 'club', { title, tabs });
    await syncInOrder(...devices);
    return devices;
  }

  it('keeps a pending edit and the edit before it after a server restore', async () => {
    const [first, second] = await createDevicesWithChecklist(2);
    server.runCommand('backup');
    await addItem(first, 'synced');
    await first.sync();
    await addItem(first, 'pending');
    await restoreServer();
    await syncInOrder(first, second);
    const itemIds = listItems(await readTabs(second)).map(({ id }) => id);
    expect(itemIds).toEqual([...ITEM_IDS, 'synced', 'pending']);
  });

  it('keeps every edit of three devices through random moves and faults', async () => {
    // Each device writes its own field, so no edit may replace another device's.
    const fieldNames = ['action', 'response', 'detail'];
    const operationArbitrary = fc.record({
      deviceIndex: fc.nat(2),
      type: fc.constantFrom('edit', 'add', 'delete', 'move', 'changeTab', 'sync', 'faultySync'),
      value: fc.nat(20),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(operationArbitrary, { minLength: 30, maxLength: 50 }),
        async (operations) => {
          const devices = await createDevicesWithChecklist(3);
          const expectedItems = new Map(ITEM_IDS.map((id) => [id, createItem(id)]));
          const deletedIds = new Set<string>();
          for (const [index, { deviceIndex, type, value }] of operations.entries()) {
            const device = devices[deviceIndex];
            const tabs = await readTabs(device);
            const items = listItems(tabs);
            const item = items[value % items.length];
            const tabId = tabs[value % tabs.length].id;
            if (type === 'sync') await device.sync();
            else if (type === 'faultySync') await syncWithFault(device, value);
            else if (type === 'add' || !item) {
              const newItem = createItem(`new-${index}`);
              expectedItems.set(newItem.id, newItem);
              await editTabs(device, () => putItem(tabs, tabId, newItem, item?.id));
            } else if (type === 'edit') {
              const changes = { [fieldNames[deviceIndex]]: `text ${index}` };
              expectedItems.set(item.id, { ...expectedItems.get(item.id), ...changes });
              await editTabs(device, () => putItem(tabs, tabId, { ...item, ...changes }));
            } else if (type === 'delete') {
              deletedIds.add(item.id);
              await editTabs(device, () => removeItem(tabs, item.id));
            } else if (type === 'move') await editTabs(device, () => moveItem(tabs, item.id, 1));
            else
              await editTabs(device, () => updateSection(tabs, [item.id], { heading: '', tabId }));
          }
          await syncInOrder(...devices, ...devices);

          const mergedTabs = await readTabs(devices[0]);
          const listUndeleted = (items) =>
            items.filter(({ id }) => !deletedIds.has(id)).sort((a, b) => a.id.localeCompare(b.id));
          expect(listUndeleted(listItems(mergedTabs))).toEqual(
            listUndeleted([...expectedItems.values()]),
          );
          for (const device of devices) expect(await readTabs(device)).toEqual(mergedTabs);
        },
      ),
      { seed: 2027, numRuns: 15 },
    );
  });
});

describe('accounts', () => {
  it('shows a second account on the phone nothing of the first', async () => {
    const [device] = await createDevices(1);
    await device.account.addAttempt(createLesson());
    await device.signIn(`${randomUUID()}@runup.test`);
    await device.sync();
    expect([await device.readAttemptIds(), await device.readRows('profile')]).toEqual([[], {}]);
  });

  it('leaves nothing in storage after an erase', async () => {
    const [device] = await createDevices(1);
    await device.account.addAttempt(createLesson());
    await Promise.all([device.sync(), device.account.erase()]);
    expect([...device.storedValues.keys()]).toEqual([]);
  });
});

describe('server faults', () => {
  it('loses and doubles nothing when the server is killed during uploads', async () => {
    const [first, second] = await createDevices(2);
    const lessons = Array.from({ length: 30 }, () => createLesson());
    for (const lesson of lessons.slice(0, 10)) await first.account.addAttempt(lesson);
    await first.sync();
    for (const lesson of lessons.slice(10)) await first.account.addAttempt(lesson);
    await Promise.all([first.sync(), second.sync().then(() => server.kill())]);
    await server.start();
    await syncInOrder(first, second);
    expect(await second.readAttemptIds()).toEqual(lessons.map((lesson) => lesson.id).sort());
  });

  it('uploads what a server restored from a backup lacks', async () => {
    const [first, second] = await createDevices(2);
    server.runCommand('backup');
    const lesson = createLesson();
    await first.account.addAttempt(lesson);
    await first.save('profile', 'me', { language: 'es' });
    await first.sync();
    await restoreServer();
    await syncInOrder(first, first, second);
    expect(await second.readAttemptIds()).toEqual([lesson.id]);
    expect((await second.readRows('profile')).me.language).toBe('es');
  });
});

it('converges three devices after random edits, kills and network faults', async () => {
  const operationArbitrary = fc.record({
    deviceIndex: fc.nat(2),
    type: fc.constantFrom('attempt', 'rename', 'save', 'remove', 'sync', 'faultySync'),
    id: fc.constantFrom('a', 'b'),
    value: fc.integer({ min: 1, max: 9 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 20, maxLength: 40 }),
      async (operations) => {
        const devices = await createDevices(3);
        const expectedAttemptIds = [];
        for (const { deviceIndex, type, id, value } of operations) {
          const device = devices[deviceIndex];
          if (type === 'attempt') {
            const lesson = createLesson(value);
            expectedAttemptIds.push(lesson.id);
            await device.account.addAttempt(lesson);
          } else if (type === 'rename')
            await device.save('profile', 'me', { displayName: `Pilot ${value}` });
          else if (type === 'save')
            await device.save(DELETABLE_COLLECTION, id, createBookmark(value));
          else if (type === 'remove') await device.account.records.remove(DELETABLE_COLLECTION, id);
          else if (type === 'sync') await device.sync();
          else await syncWithFault(device, value);
        }
        await syncInOrder(...devices, ...devices);

        for (const device of devices) {
          expect(device.account.outbox.store.getState()).toEqual({
            batches: [],
            rejectedItems: [],
          });
          expect(await device.readAttemptIds()).toEqual(expectedAttemptIds.sort());
          for (const collection of ['profile', DELETABLE_COLLECTION]) {
            expect(await device.readRows(collection)).toEqual(
              await devices[0].readRows(collection),
            );
          }
        }
      },
    ),
    { seed: 2027, numRuns: 12 },
  );
});
