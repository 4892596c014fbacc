import type {z} from 'zod';
import type {Call} from '../../domain/core/serverCall';
import {SECOND} from '../../domain/core/time';
import {callServer, refusalCodeOf} from '../services/core/backend';
import type {Services} from '../services/core/services';
import type {Watch} from '../services/core/watch';
import {fromService} from './api';

/** A listener can be a moment behind the write that it is about to show. */
const LISTENER_WAIT = 2 * SECOND;

function soonShows<Value>(
  watch: Watch<Value>,
  test: (value: Value) => unknown,
) {
  let stop: () => void;
  let waiting: ReturnType<typeof setTimeout>;
  return new Promise<boolean>(resolve => {
    waiting = setTimeout(() => resolve(false), LISTENER_WAIT);
    stop = watch(
      value => test(value) && resolve(true),
      () => resolve(false),
    );
  }).finally(() => {
    clearTimeout(waiting);
    stop();
  });
}

/**
 * A server call whose effect the phone can watch. If no reply comes and the
 * database shows that it `isDone`, it has succeeded.
 */
export const fromServerOrSeen = <Input extends z.ZodType, Value>(
  call: Call<Input, null>,
  watch: (services: Services, input: z.input<Input>) => Watch<Value>,
  isDone: (value: Value, input: z.input<Input>) => unknown,
) =>
  fromService((services, input: z.input<Input>) =>
    callServer(services.backend, call, input).catch(async failure =>
      refusalCodeOf(failure) === 'offline' &&
      (await soonShows(watch(services, input), value => isDone(value, input)))
        ? null
        : Promise.reject(failure),
    ),
  );
