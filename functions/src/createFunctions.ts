import {onDocumentWritten} from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {FUNCTIONS_REGION, isDeployedAlone} from '../../domain/core/serverCall';
import {Refusal, type RefusalCode} from '../../domain/refusal';
import {endpoints, jobs, triggers, webhooks} from './areas';
import {TRIGGER_PATHS, type Job, type Webhook} from './core/area';
import type {Context} from './core/context';
import type {Endpoint} from './core/endpoint';
import {logFailure} from './core/log';
import {once} from './core/once';
import {originOf} from './core/origin';
import {runJob} from './core/runJob';
import {servePage} from './pages';

const STATUS: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  notAllowed: 'permission-denied',
  accountClosed: 'permission-denied',
  invalidInput: 'invalid-argument',
  tooManyRequests: 'resource-exhausted',
  notFound: 'not-found',
};

/** With 80 requests an instance, each function serves 800 at once, and a flood can cost no more than that. */
const MAX_INSTANCES = 10;

/** Builds every Cloud Function around the context that an entry point hands in. */
export function createFunctions(
  makeContext: () => Context,
  secrets: string[] = [],
) {
  const context = once(makeContext);
  // An instance serves up to 80 requests at once, and its libraries alone fill half of the default 256 MiB.
  const options = {
    region: FUNCTIONS_REGION,
    secrets,
    memory: '512MiB' as const,
    maxInstances: MAX_INSTANCES,
  };

  const callable = (find: (request: CallableRequest) => Endpoint | undefined) =>
    onCall(options, async request => {
      const endpoint = find(request);
      // Outside the try, so that a missing setting reaches the log by name.
      const ready = context();
      try {
        if (!endpoint) {
          throw new Refusal('notFound');
        }
        return await endpoint.run(
          ready,
          request.auth?.uid,
          request.data,
          originOf(request),
        );
      } catch (failure) {
        if (failure instanceof Refusal) {
          const {code} = failure;
          throw new HttpsError(STATUS[code] ?? 'failed-precondition', code, {
            code,
          });
        }
        logFailure(endpoint?.call.name ?? 'api', failure);
        throw new HttpsError('internal', 'unexpected', {code: 'unexpected'});
      }
    });

  const onWrite = (collection: string) =>
    onDocumentWritten(
      {...options, document: `${collection}/{id}`, retry: true},
      async event => {
        const {id = '', ...params}: Record<string, string> = event.params;
        const outcomes = await Promise.allSettled(
          triggers
            .filter(trigger => trigger.collection === collection)
            .map(trigger => trigger.run(context(), id, params)),
        );
        const failures = outcomes.filter(
          outcome => outcome.status === 'rejected',
        );
        failures.forEach(({reason}) => logFailure(event.document, reason));
        if (failures.length > 0) {
          throw new Error(`The triggers of ${event.document} will run again`);
        }
      },
    );

  const scheduled = (job: Job) =>
    onSchedule(
      {
        ...options,
        schedule: job.schedule,
        timeoutSeconds: 540,
        maxInstances: 1,
      },
      () =>
        runJob(context(), job).catch(failure => {
          logFailure(job.name, failure);
          // The SDK logs the message of what is thrown, and a failure's own can quote a user.
          throw new Error(`The job ${job.name} left work undone`);
        }),
    );

  const receiver = (webhook: Webhook) =>
    onRequest(options, async (request, response) => {
      try {
        await webhook.run(context(), request);
        response.sendStatus(200);
      } catch (failure) {
        logFailure(webhook.name, failure);
        response.sendStatus(failure instanceof Refusal ? 400 : 500);
      }
    });

  const shared = endpoints.filter(({call}) => !isDeployedAlone(call));

  return Object.fromEntries([
    [
      'api',
      callable(({rawRequest}) =>
        shared.find(({call}) => rawRequest.path.endsWith(`/${call.name}`)),
      ),
    ],
    ...endpoints
      .filter(({call}) => isDeployedAlone(call))
      .map(endpoint => [endpoint.call.name, callable(() => endpoint)]),
    ...jobs.map(job => [job.name, scheduled(job)]),
    ...Object.entries(TRIGGER_PATHS).map(([name, collection]) => [
      name,
      onWrite(collection),
    ]),
    [
      'pages',
      onRequest(options, (request, response) =>
        servePage(context().settings, request, response),
      ),
    ],
    ...webhooks.map(webhook => [webhook.name, receiver(webhook)]),
  ]);
}
