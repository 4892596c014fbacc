import {error as logError} from 'firebase-functions/logger';

/** A name, code or id. Anything with the look of a sentence could quote a user. */
const identifier = (value: unknown) =>
  typeof value === 'number' ||
  (typeof value === 'string' && /^[\w.[\]/-]{1,80}$/.test(value))
    ? value
    : undefined;

/** What is safe to show of a failure, under whichever names its SDK uses. */
export function factsOf(failure: unknown) {
  const error = Object(failure);
  const cause = Object(error.cause);
  return {
    name: identifier(error.name),
    type: identifier(error.type),
    code: identifier(error.code),
    status: identifier(error.status ?? error.statusCode ?? error.responseCode),
    param: identifier(error.param),
    requestId: identifier(error.requestId),
    cause: identifier(cause.code),
  };
}

/** Logs a failure's kind and place. Its message is left out, since one can quote what a user wrote. */
export function logFailure(where: string, failure: unknown): void {
  const {message, stack} = Object(failure) as Partial<Error>;
  logError(`${where} failed`, {
    ...factsOf(failure),
    frames: stack
      ?.replace(message ?? '', '')
      .split('\n')
      .filter(line => line.startsWith('    at ')),
  });
}
