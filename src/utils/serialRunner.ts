/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share one
 * further run, so each caller waits for a run that started after its call.
 */
export function createSerialRunner<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    waitingRun = null;
    return task();
  }

  return () => {
    waitingRun ??= lastRun.then(startRun, startRun);
    lastRun = waitingRun;
    return waitingRun;
  };
}
