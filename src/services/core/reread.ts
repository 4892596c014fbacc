import {createWorker} from './worker';

type Stop = () => void;

/** Gives what `read` finds, now and whenever one of `sources` changes, until it is stopped. */
export function reread<Value>(
  sources: {watch(listener: () => void): Stop}[],
  read: () => Promise<Value | undefined>,
  onValue: (value: Value) => void,
): Stop {
  let stopped = false;
  const look = createWorker(async () => {
    const value = stopped ? undefined : await read();
    if (value !== undefined && !stopped) {
      onValue(value);
    }
  });
  const stops = sources.map(source => source.watch(look));
  look();
  return () => {
    stopped = true;
    stops.forEach(stop => stop());
  };
}
