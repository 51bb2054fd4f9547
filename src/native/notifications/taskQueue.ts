export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Runs tasks one at a time, in call order. Android executes notification calls on a
 * thread pool, where a cancellation could otherwise overtake the call that it cancels.
 */
export function createTaskQueue(): EnqueueTask {
  let previousResult: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousResult.then(task, task);
    previousResult = result;
    return result;
  };
}
