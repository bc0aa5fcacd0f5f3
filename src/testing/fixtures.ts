import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/schemas';

export function createProfile(overrides: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    displayName: 'Amelia Hart',
    role: 'student',
    language: 'en',
    certificate: 'private',
    category: 'airplane',
    courseId: 'private-airplane',
    homeAirport: 'KPAO',
    state: 'CA',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...overrides,
  };
}

/** A finished lesson with no answers, at noon UTC on its `localDate`. */
export function createAttempt(
  overrides: Partial<Schemas['SyncedAttempt']> = {},
): Schemas['SyncedAttempt'] {
  const localDate = overrides.localDate ?? '2027-01-11';
  return {
    id: randomUUID(),
    kind: 'lesson',
    startedAt: `${localDate}T11:56:00Z`,
    finishedAt: `${localDate}T12:00:00Z`,
    localDate,
    timeZone: 'UTC',
    durationSec: 240,
    answers: [],
    scoreByAcs: {},
    passed: true,
    xp: 50,
    ...overrides,
  };
}
