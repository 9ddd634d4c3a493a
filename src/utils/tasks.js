// Ways of running asynchronous steps together.
import noop from 'lodash/noop.js';

/** Makes `inTurn(task)`, which starts each task when the one before has ended, however it ended. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(noop);
    return result;
  };
}

/** Like Promise.all, but a failure waits for the rest, so that none runs on into the next pass. */
export async function allFinished(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
