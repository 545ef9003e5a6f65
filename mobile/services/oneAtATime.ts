export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks that it is given in order, each once the one before has ended. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
