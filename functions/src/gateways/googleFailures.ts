import type {CalendarProblem} from '../../../domain/scheduling/calendar/link';
import {CalendarFailure} from '../core/gateways';

interface Detail {
  reason?: string;
  location?: string;
}

interface GoogleFailure {
  code?: string | number;
  /** The OAuth server's error is a word, and the API's an object. */
  response?: {status: number; data?: {error?: string | {errors?: Detail[]}}};
  config?: {
    signal?: AbortSignal | null;
    retryConfig?: {retry?: number; currentRetryAttempt?: number};
  };
}

/** The only reasons for a 403 that pass by themselves. */
const LIMITS = [
  'rateLimitExceeded',
  'userRateLimitExceeded',
  'dailyLimitExceeded',
  'quotaExceeded',
];

function detailOf({response, code}: GoogleFailure): Detail {
  const error = response ? response.data?.error : code?.toString();
  return typeof error === 'string'
    ? {reason: error}
    : (error?.errors?.[0] ?? {});
}

function problemOf(failure: GoogleFailure): CalendarProblem {
  const {reason = ''} = detailOf(failure);
  if (reason === 'invalid_grant') {
    return 'accessLost';
  }
  const status = failure.response?.status;
  const isRefused =
    status === 401 ||
    (status === 403 && !LIMITS.includes(reason)) ||
    reason === 'admin_policy_enforced';
  return isRefused ? 'refused' : 'outage';
}

export function fail(failure: GoogleFailure): never {
  const {reason, location} = detailOf(failure);
  throw new CalendarFailure(problemOf(failure), {
    type: reason,
    status: failure.response?.status,
    param: location,
  });
}

export const nullOn =
  (...statuses: number[]) =>
  (failure: GoogleFailure) =>
    statuses.includes(failure.response?.status ?? 0) ? null : fail(failure);

/** Any method may be repeated: our POSTs only read, or name their own id. */
export const retryConfig = {
  retry: 2,
  shouldRetry(failure: GoogleFailure): boolean {
    const {response, config} = failure;
    const {retry = 0, currentRetryAttempt = 0} = config?.retryConfig ?? {};
    const mayPass =
      !response ||
      response.status === 429 ||
      response.status >= 500 ||
      LIMITS.includes(detailOf(failure).reason ?? '');
    return mayPass && currentRetryAttempt < retry && !config?.signal?.aborted;
  },
};
