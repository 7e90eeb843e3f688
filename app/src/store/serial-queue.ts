/** Returns a function that runs asynchronous tasks one after another. A failed task does not stop the next. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = lastTask.then(runTask);
    lastTask = task.catch(() => undefined);
    return task;
  };
}
