/** Runs tasks one after another, so that quick writes reach the API in the order they were made. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
