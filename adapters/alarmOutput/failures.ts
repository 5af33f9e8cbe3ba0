// One failing part of an alarm must not stop the others, so each is run through these functions.

function logFailure(operationName: string, error: unknown): undefined {
  console.warn(`AlarmOutput: ${operationName} failed.`, error);
}

/** Returns the result of `operation`, or undefined if it throws. */
export function tryCall<Result>(operationName: string, operation: () => Result): Result | undefined {
  try {
    return operation();
  } catch (error) {
    return logFailure(operationName, error);
  }
}

/** Resolves with the result of `operation`, or with undefined if it throws or rejects. */
export async function tryCallAsync<Result>(
  operationName: string,
  operation: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation();
  } catch (error) {
    return logFailure(operationName, error);
  }
}
