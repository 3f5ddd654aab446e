/** Gives a function that runs each piece of work once the one before it has ended, well or badly. */
export function takeTurns(): <Value>(work: () => Promise<Value>) => Promise<Value> {
  let previous: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = previous.then(() => work());
    previous = Promise.allSettled([result]);
    return result;
  };
}
