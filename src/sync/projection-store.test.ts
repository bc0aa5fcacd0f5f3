import { createAttempt } from '@/testing/fixtures';
import { createInMemoryStorage } from '@/testing/in-memory-storage';

import { openAccount } from './open-account';

function createProjection(version = 1) {
  return {
    name: 'dates',
    version,
    createState: () => ({ dates: [] }),
    applyAttempt: jest.fn((state, attempt) => state.dates.push(attempt.localDate)),
  };
}

async function launchWithProjection(storage, projection) {
  const account = await openAccount({
    userId: 'user',
    api: undefined,
    storage,
    reportError: jest.fn(),
  });
  await account.projections.activate(projection);
  return account;
}

async function createStorageWithHistory(dates) {
  const storage = createInMemoryStorage();
  const account = await launchWithProjection(storage, createProjection());
  for (const localDate of dates) await account.addAttempt(createAttempt({ localDate }));
  return storage;
}

const getDates = (account) => account.projections.store.getState().dates.state.dates;

it('launches from the snapshot without replaying history', async () => {
  const projection = createProjection();
  const account = await launchWithProjection(
    await createStorageWithHistory(['2027-01-01', '2027-01-02']),
    projection,
  );
  expect(getDates(account)).toEqual(['2027-01-01', '2027-01-02']);
  expect(projection.applyAttempt).not.toHaveBeenCalled();
});

it('applies only the new attempt when it is the latest', async () => {
  const projection = createProjection();
  const account = await launchWithProjection(
    await createStorageWithHistory(['2027-01-01', '2027-01-02']),
    projection,
  );
  await account.addAttempt(createAttempt({ localDate: '2027-01-03' }));
  expect(projection.applyAttempt).toHaveBeenCalledTimes(1);
});

it('rebuilds in order when an older attempt arrives', async () => {
  const account = await launchWithProjection(
    await createStorageWithHistory(['2027-01-09']),
    createProjection(),
  );
  await account.addAttempt(createAttempt({ localDate: '2027-01-01' }));
  expect(getDates(account)).toEqual(['2027-01-01', '2027-01-09']);
});

it('rebuilds when the version of the projection rises', async () => {
  const projection = createProjection(2);
  await launchWithProjection(
    await createStorageWithHistory(['2027-01-01', '2027-01-02']),
    projection,
  );
  expect(projection.applyAttempt).toHaveBeenCalledTimes(2);
});

it('counts an attempt that is saved twice once', async () => {
  const account = await launchWithProjection(createInMemoryStorage(), createProjection());
  const attempt = createAttempt();
  await account.addAttempt(attempt);
  await account.addAttempt(attempt);
  expect(getDates(account)).toHaveLength(1);
});
