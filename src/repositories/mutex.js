/** Returns `runExclusive(task)`, which runs async tasks one at a time, in order. */
export const createMutex = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
};
