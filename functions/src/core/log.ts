import {error as logError} from 'firebase-functions/logger';

/** Logs a failure's kind and place. Its message is left out, since one can quote what a user wrote. */
export function logFailure(where: string, failure: unknown): void {
  const {name, code, message, stack} = Object(failure) as Partial<Error> & {
    code?: unknown;
  };
  logError(`${where} failed`, {
    name,
    code,
    frames: stack
      ?.replace(message ?? '', '')
      .split('\n')
      .filter(line => line.startsWith('    at ')),
  });
}
