export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task still runs.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
