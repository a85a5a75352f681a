/** Returns a function that runs steps one at a time, in the order given. A failed step does not stop the next. */
export function takeTurns() {
  let lastStep: Promise<unknown> = Promise.resolve();
  return <Result>(step: () => Promise<Result>) => {
    const result = lastStep.then(step);
    lastStep = result.catch(() => undefined);
    return result;
  };
}
