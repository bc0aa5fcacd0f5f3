import type { TestAccount } from './test-account';

/** 59 characters; a name has at most 60. */
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';

export const INSTRUCTOR_PROFILE = { role: 'instructor', displayName: 'Dana Reed' } as const;

export async function readStudentCode(account: TestAccount) {
  const { records } = await account.readChanges();
  return String(records.find(({ collection }) => collection === 'account').fields.studentCode);
}

export async function linkStudent(instructor: TestAccount, student: TestAccount) {
  await instructor.call('POST', '/links', { code: await readStudentCode(student) });
}
