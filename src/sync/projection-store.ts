import { createStore } from 'zustand';

import { type CalendarDate, addCalendarDays } from '@/utils/calendar-date';

import type { AccountStorage } from './account-storage';
import type { AttemptHistory, StoredAttempt } from './attempt-history';
import { createMutex } from './create-mutex';

/** A JSON value derived from every attempt, and stored so that launch does not replay them. */
export interface Projection<State> {
  name: string;
  /** Raise it when `State` or `applyAttempt` changes; the snapshot is then rebuilt. */
  version: number;
  createState(): State;
  /** Mutates `state`. Attempts arrive in `finishedAt` order. */
  applyAttempt(state: State, attempt: StoredAttempt): void;
}

type AttemptPosition = Pick<StoredAttempt, 'id' | 'localDate'> & { finishedAtMs: number };

interface Snapshot<State> {
  version: number;
  revision: number;
  attemptCount: number;
  lastPosition?: AttemptPosition;
  state: State;
}

/** After westward travel, a later attempt can carry a local date up to two days earlier. */
const TIME_ZONE_MARGIN_DAYS = 2;

const getSnapshotKey = (name: string): string => `snapshot:${name}`;

function comparePositions(first: AttemptPosition, second: AttemptPosition): number {
  return (
    first.finishedAtMs - second.finishedAtMs ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** Returns a new snapshot with the attempts that come after `snapshot.lastPosition` applied. */
function advanceSnapshot<State>(
  projection: Projection<State>,
  snapshot: Snapshot<State>,
  attempts: StoredAttempt[],
): Snapshot<State> {
  const { lastPosition } = snapshot;
  const laterEntries = attempts
    .map((attempt) => ({
      attempt,
      position: {
        id: attempt.id,
        localDate: attempt.localDate,
        finishedAtMs: Date.parse(attempt.finishedAt),
      },
    }))
    .filter(({ position }) => !lastPosition || comparePositions(position, lastPosition) > 0)
    .sort((first, second) => comparePositions(first.position, second.position));

  // The published state is immutable, so the projection mutates a copy.
  const state = JSON.parse(JSON.stringify(snapshot.state)) as State;
  for (const { attempt } of laterEntries) projection.applyAttempt(state, attempt);
  return {
    ...snapshot,
    state,
    attemptCount: snapshot.attemptCount + laterEntries.length,
    lastPosition: laterEntries.at(-1)?.position ?? lastPosition,
  };
}

/** Keeps the snapshot of each projection in use up to date with the history. */
export class ProjectionStore {
  readonly store = createStore<Record<string, Snapshot<unknown>>>(() => ({}));
  private readonly activeProjections = new Map<string, Projection<unknown>>();
  private readonly runExclusive = createMutex();

  constructor(
    private readonly storage: AccountStorage,
    private readonly history: AttemptHistory,
    private readonly reportError: (error: unknown) => void,
  ) {}

  activate<State>(projection: Projection<State>): Promise<void> {
    this.activeProjections.set(projection.name, projection);
    return this.refresh(projection);
  }

  async refreshActive(): Promise<void> {
    await Promise.all(
      [...this.activeProjections.values()].map((projection) => this.refresh(projection)),
    );
  }

  private refresh(projection: Projection<unknown>): Promise<void> {
    return this.runExclusive(async () => {
      const key = getSnapshotKey(projection.name);
      const previous =
        this.store.getState()[projection.name] ?? (await this.storage.read<Snapshot<unknown>>(key));
      const snapshot =
        (previous && (await this.catchUp(projection, previous))) ??
        (await this.rebuild(projection));
      this.store.setState({ [projection.name]: snapshot });
      // A snapshot is only a cache, so nothing waits for its write or fails with it.
      if (snapshot !== previous) this.storage.write([[key, snapshot]]).catch(this.reportError);
    });
  }

  /** Resolves to `undefined` when `snapshot` is outdated or an older attempt has arrived. */
  private async catchUp(
    projection: Projection<unknown>,
    snapshot: Snapshot<unknown>,
  ): Promise<Snapshot<unknown> | undefined> {
    const { revision, attemptCount } = this.history.store.getState();
    if (snapshot.version !== projection.version || snapshot.revision !== revision) return undefined;
    if (snapshot.attemptCount === attemptCount) return snapshot;

    const firstDate: CalendarDate | undefined =
      snapshot.lastPosition &&
      addCalendarDays(snapshot.lastPosition.localDate, -TIME_ZONE_MARGIN_DAYS);
    const { attempts, index } = await this.history.readFrom(firstDate);
    const advancedSnapshot = advanceSnapshot(projection, snapshot, attempts);
    return advancedSnapshot.attemptCount === index.attemptCount ? advancedSnapshot : undefined;
  }

  private async rebuild(projection: Projection<unknown>): Promise<Snapshot<unknown>> {
    const { attempts, index } = await this.history.readFrom();
    const emptySnapshot = {
      version: projection.version,
      revision: index.revision,
      attemptCount: 0,
      state: projection.createState(),
    };
    return advanceSnapshot(projection, emptySnapshot, attempts);
  }
}
