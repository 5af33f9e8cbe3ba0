/** Runs `operation` after every earlier operation with the same `key` has settled. */
export type Enqueue = <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): Enqueue {
  const lastOperations = new Map<string, Promise<unknown>>();

  return (key, operation) => {
    const result = lastOperations.get(key)?.then(operation, operation) ?? operation();
    const releaseKey = (): void => {
      if (lastOperations.get(key) === result) lastOperations.delete(key);
    };
    lastOperations.set(key, result);
    result.then(releaseKey, releaseKey);
    return result;
  };
}
