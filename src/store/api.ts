import {
  createApi,
  type BaseQueryApi,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query/react';
import type {z} from 'zod';
import type {RefusalCode} from '../../domain/refusal';
import type {Call} from '../../domain/core/serverCall';
import {callServer, refusalCodeOf} from '../services/core/backend';
import type {Services} from '../services/core/services';

/** How every query and mutation fails. */
export interface Failure {
  refusal: RefusalCode;
}

export const failureOf = (thrown: unknown): Failure => ({
  refusal: refusalCodeOf(thrown),
});

const noBaseQuery: BaseQueryFn<void, never, Failure> = () => {
  throw new Error('Every endpoint brings its own queryFn');
};

/** Each area injects its endpoints into this one cache. */
export const api = createApi({
  baseQuery: noBaseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** An endpoint that runs a service function. */
export const fromService = <Result, Arg = void>(
  run: (services: Services, arg: Arg) => Promise<Result>,
) => ({
  queryFn: async (
    arg: NoInfer<Arg>,
    {extra}: BaseQueryApi,
  ): Promise<{data: Result} | {error: Failure}> => {
    try {
      // The cache takes undefined for "no answer", so an empty one is stored as null.
      return {data: ((await run(extra as Services, arg)) ?? null) as Result};
    } catch (thrown) {
      return {error: failureOf(thrown)};
    }
  },
});

/** An endpoint that makes a server call. */
export const fromServer = <Input extends z.ZodType, Output>(
  call: Call<Input, Output>,
) =>
  fromService(({backend}, input: z.input<Input>) =>
    callServer(backend, call, input),
  );
