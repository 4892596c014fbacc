import {
  copyWithStructuralSharing,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query';
import {SECOND} from '../../domain/core/time';
import type {Services} from '../services/core/services';
import type {Watch} from '../services/core/watch';
import {api, failureOf, type Failure} from './api';

const FIRST_ANSWER_WAIT = 20 * SECOND;
/** A listener that answers from the device and is then refused would otherwise start again without pause. */
const RELISTEN_WAIT = 2 * SECOND;

const isSame = (before: unknown, after: unknown) =>
  copyWithStructuralSharing(before, after) === before;

/** An endpoint that keeps its cache entry in step with a listener, for as long as the entry lives. */
export function live<Result, Arg = void>(
  watch: (services: Services, arg: Arg) => Watch<Result>,
) {
  const stops = new Map<string, () => void>();
  const stop = (arg: Arg) => {
    stops.get(JSON.stringify(arg))?.();
    stops.delete(JSON.stringify(arg));
  };

  return {
    queryFn: (arg: NoInfer<Arg>, {extra, dispatch, endpoint}: BaseQueryApi) =>
      new Promise<{data: Result} | {error: Failure}>(resolve => {
        // The base API's type knows no endpoint's name: areas inject them later.
        const endpointName = endpoint as never;
        let settled = false;
        let latest: {value: Result} | undefined;
        let relistening: ReturnType<typeof setTimeout> | undefined;
        const settle: typeof resolve = outcome => {
          settled = true;
          clearTimeout(waiting);
          resolve(outcome);
        };
        const giveUp = () => settle({error: {refusal: 'offline'}});
        const listenAgain = () =>
          dispatch(
            api.util.prefetch(endpointName, arg as never, {force: true}),
          );
        const waiting = setTimeout(giveUp, FIRST_ANSWER_WAIT);

        stop(arg);
        const stopWatching = watch(extra as Services, arg)(
          value => {
            // The server often says what the phone's copy said, and every write to the cache redraws its readers.
            if (latest && isSame(latest.value, value)) {
              return;
            }
            latest = {value};
            if (settled) {
              dispatch(
                api.util.upsertQueryEntries([
                  {endpointName, arg, value} as never,
                ]),
              );
            } else {
              settle({data: value});
            }
          },
          thrown => {
            if (settled) {
              clearTimeout(relistening);
              relistening = setTimeout(listenAgain, RELISTEN_WAIT);
            } else {
              settle({error: failureOf(thrown)});
            }
          },
        );
        stops.set(JSON.stringify(arg), () => {
          stopWatching();
          clearTimeout(relistening);
          giveUp();
        });
      }).catch((thrown: unknown) => ({error: failureOf(thrown)})),

    async onCacheEntryAdded(
      arg: NoInfer<Arg>,
      {cacheEntryRemoved}: {cacheEntryRemoved: Promise<void>},
    ) {
      await cacheEntryRemoved;
      stop(arg);
    },
  };
}
