import { Mutex } from 'es-toolkit';

/** Returns a function that runs each operation after every earlier one has settled. */
export function createExclusiveRunner() {
  const mutex = new Mutex();
  return async <Result>(operation: () => Result | Promise<Result>): Promise<Result> => {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  };
}
