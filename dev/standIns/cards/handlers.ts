import type {Request, RequestHandler} from 'express';
import type {StandInOptions} from '../core/standIn';
import type {CustomerBooks} from './customers';
import type {createMerchant} from './merchant';
import {
  ProcessorError,
  newId,
  type Intent,
  type createProcessor,
} from './processor';

export type Ask = Request<{id: string}>;
type Act = (request: Ask) => object;

function replyTo(request: Ask, act: Act) {
  try {
    return {status: 200, body: structuredClone(act(request))};
  } catch (failure) {
    if (!(failure instanceof ProcessorError)) {
      throw failure;
    }
    const {status, type, code, param, message} = failure;
    return {status, body: {error: {type, code, param, message}}};
  }
}

const refuse =
  (...reason: ConstructorParameters<typeof ProcessorError>): Act =>
  () => {
    throw new ProcessorError(...reason);
  };

const modeOfKey = (request: Ask) =>
  request.get('authorization')?.match(/^Bearer sk_(live|test)_/)?.[1];

const hasSecretKey = (request: Ask) => modeOfKey(request) !== undefined;

export const isLive = (request: Ask) => modeOfKey(request) === 'live';

interface HandlerOptions extends Pick<StandInOptions, 'broken'> {
  state: CustomerBooks & {intents: Record<string, Intent>};
  merchant: ReturnType<typeof createMerchant>;
  processor: ReturnType<typeof createProcessor>;
}

/** What every route shares: authentication, idempotency, outages and the shape of an error. */
export function createHandlers({
  broken,
  state,
  merchant,
  processor,
}: HandlerOptions) {
  const replays = new Map<
    string,
    {asked: string; reply: ReturnType<typeof replyTo>}
  >();

  /** A key replays its first answer, even a failure, and refuses other parameters. */
  function replyOnce(request: Ask, act: Act) {
    const key = request.get('idempotency-key');
    if (!key) {
      return replyTo(request, act);
    }
    const asked = JSON.stringify([request.path, request.body]);
    const first = replays.get(key) ?? {asked, reply: replyTo(request, act)};
    replays.set(key, first);
    return first.asked === asked
      ? first.reply
      : replyTo(request, refuse(400, 'parameters_differ', 'idempotency_error'));
  }

  function replyToServer(request: Ask, act: Act) {
    if (!hasSecretKey(request)) {
      return replyTo(request, refuse(401, 'secret_key_required'));
    }
    if (merchant.denied.some(path => request.path.startsWith(path))) {
      return replyTo(request, refuse(403, undefined));
    }
    return broken.has('cardsDown')
      ? replyTo(request, refuse(503, 'unavailable', 'api_error'))
      : replyOnce(request, () => {
          if (request.params.id?.startsWith('pi_')) {
            processor.requireMode(request.params.id, isLive(request));
          }
          return act(request);
        });
  }

  const forServer =
    (act: Act): RequestHandler<{id: string}> =>
    (request, response) => {
      const {status, body} = replyToServer(request, act);
      if (request.method === 'POST' && broken.has('cardRepliesLost')) {
        request.socket.destroy();
      } else {
        response
          .status(status)
          .set({'stripe-should-retry': 'false', 'request-id': newId('req')})
          .json(body);
      }
    };

  const forCardholder =
    (act: Act): RequestHandler<{id: string}> =>
    (request, response) => {
      const {id} = request.params;
      const {client_secret: secret} =
        state.intents[id] ?? state.setups[id] ?? {};
      const {status, body} = replyTo(
        request,
        secret === request.body.client_secret
          ? act
          : refuse(401, 'client_secret_invalid'),
      );
      response.status(status).json(body);
    };

  const forEither =
    (act: Act): RequestHandler<{id: string}> =>
    (request, ...rest) =>
      (hasSecretKey(request) ? forServer : forCardholder)(act)(
        request,
        ...rest,
      );

  return {forServer, forCardholder, forEither};
}
