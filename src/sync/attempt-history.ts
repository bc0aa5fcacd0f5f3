import { createStore } from 'zustand';

import type { Schemas } from '@/api/schemas';
import type { CalendarDate } from '@/utils/calendar-date';
import { groupBy } from '@/utils/group-by';

import type { AccountStorage } from './account-storage';
import { createMutex } from './create-mutex';

export type StoredAttempt = Schemas['SyncedAttempt'];

const INDEX_KEY = 'attempts';

interface HistoryIndex {
  countsByDate: Record<CalendarDate, number>;
  attemptCount: number;
  /** Rises when the server regrades a stored attempt, which invalidates every snapshot. */
  revision: number;
}

const getDayKey = (date: CalendarDate): string => `attempts:${date}`;

function getGrade({ xp, passed, answers }: StoredAttempt): string {
  return JSON.stringify([xp, passed, answers.map((answer) => answer.correct)]);
}

/** Every attempt of the account, stored in one shard per local date. */
export class AttemptHistory {
  readonly store = createStore<HistoryIndex>(() => ({
    countsByDate: {},
    attemptCount: 0,
    revision: 0,
  }));
  private readonly runExclusive = createMutex();

  constructor(private readonly storage: AccountStorage) {}

  async loadIndex(): Promise<void> {
    const index = await this.storage.read<HistoryIndex>(INDEX_KEY);
    if (index) this.store.setState(index);
  }

  /** Stores new attempts. The server's copy of a known attempt replaces it if graded differently. */
  put(attempts: StoredAttempt[], source: 'device' | 'server'): Promise<void> {
    return this.runExclusive(async () => {
      const attemptsByDate = [...groupBy(attempts, (attempt) => attempt.localDate)];
      const storedDays = await this.storage.readMany<StoredAttempt[]>(
        attemptsByDate.map(([date]) => getDayKey(date)),
      );
      const previousIndex = this.store.getState();
      const index = { ...previousIndex, countsByDate: { ...previousIndex.countsByDate } };
      const changedEntries: [string, unknown][] = [];

      attemptsByDate.forEach(([date, incomingAttempts], dayIndex) => {
        const attemptsById = new Map(storedDays[dayIndex]?.map((attempt) => [attempt.id, attempt]));
        let isRegraded = false;
        for (const attempt of incomingAttempts) {
          const storedAttempt = attemptsById.get(attempt.id);
          if (
            storedAttempt &&
            (source === 'device' || getGrade(storedAttempt) === getGrade(attempt))
          )
            continue;
          if (storedAttempt) isRegraded = true;
          attemptsById.set(attempt.id, attempt);
        }

        const addedCount = attemptsById.size - (index.countsByDate[date] ?? 0);
        if (addedCount === 0 && !isRegraded) return;
        index.attemptCount += addedCount;
        index.countsByDate[date] = attemptsById.size;
        if (isRegraded) index.revision += 1;
        changedEntries.push([getDayKey(date), [...attemptsById.values()]]);
      });

      if (changedEntries.length === 0) return;
      await this.storage.write([...changedEntries, [INDEX_KEY, index]]);
      this.store.setState(index);
    });
  }

  async find(id: string, localDate: CalendarDate): Promise<StoredAttempt | undefined> {
    const attempts = await this.storage.read<StoredAttempt[]>(getDayKey(localDate));
    return attempts?.find((attempt) => attempt.id === id);
  }

  /** Reads the attempts dated `firstDate` or later, with the index that they belong to. */
  readFrom(
    firstDate: CalendarDate = '',
  ): Promise<{ attempts: StoredAttempt[]; index: HistoryIndex }> {
    return this.runExclusive(async () => {
      const index = this.store.getState();
      const dates = Object.keys(index.countsByDate).filter((date) => date >= firstDate);
      const days = await this.storage.readMany<StoredAttempt[]>(dates.map(getDayKey));
      return { attempts: days.flatMap((attempts) => attempts ?? []), index };
    });
  }
}
