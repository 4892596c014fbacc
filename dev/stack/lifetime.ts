import {SetupProblem} from './prerequisites';

const cleanups: (() => unknown)[] = [];
let ending: Promise<never> | undefined;

/** Cleanups run last first, however the command ends. */
export const onExit = (cleanup: () => unknown): number =>
  cleanups.push(cleanup);

export const isEnding = (): boolean => ending !== undefined;

export function exit(code: number): Promise<never> {
  return (ending ??= (async () => {
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(code);
  })());
}

export function fail(problem: unknown): Promise<never> {
  if (!ending) {
    console.error(problem instanceof SetupProblem ? problem.message : problem);
  }
  return exit(1);
}

/** Runs a command that starts other processes. It stays up until Ctrl-C unless `main` returns an exit code. */
export function runCommand(main: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(130));
  }
  process.on('uncaughtException', fail);
  main().then(code => typeof code === 'number' && exit(code), fail);
}
