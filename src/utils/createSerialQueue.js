/** Returns `enqueue(task)`, which runs `task` once the earlier ones have settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
