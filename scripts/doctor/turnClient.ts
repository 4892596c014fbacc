import {createSocket} from 'node:dgram';
import {on, once} from 'node:events';
import {connect as connectTcp, isIP, isIPv6} from 'node:net';
import {connect as connectTls} from 'node:tls';
import {
  Message,
  classes,
  makeIntegrityKey,
  methods,
  parseMessage,
} from 'werift-ice';
import {SECOND} from '../../domain/core/time';

/** The protocol number of UDP, in the attribute's first byte. */
const RELAY_OVER_UDP = 0x11000000;

export const UNAUTHORISED = 401;

const refusalIn = (answer: Message): number | undefined =>
  answer.getAttributeValue('ERROR-CODE')?.[0];

/** Reaches a `turn:` or `turns:` address the way that a phone would. */
async function connectTo(url: string, signal: AbortSignal) {
  const address = new URL(url.replace(':', '://'));
  const isTls = address.protocol === 'turns:';
  const host = address.hostname.replace(/[[\]]/g, '');
  const port = Number(address.port || (isTls ? 5349 : 3478));

  if (isTls || address.searchParams.get('transport') === 'tcp') {
    const stream = isTls
      ? connectTls({host, port, servername: isIP(host) ? undefined : host})
      : connectTcp({host, port});
    signal.addEventListener('abort', () => stream.destroy());
    return {
      incoming: on(stream, 'data', {signal}),
      send: (bytes: Buffer) => stream.write(bytes),
    };
  }
  const socket = createSocket({type: isIPv6(host) ? 'udp6' : 'udp4', signal});
  socket.connect(port, host);
  await once(socket, 'connect', {signal});
  return {
    incoming: on(socket, 'message', {signal}),
    send: (bytes: Buffer) => socket.send(bytes),
  };
}

/** Asks the relay for an address, as a call does, and gives it back. A number is the code of its refusal. */
export async function allocate(
  url: string,
  {username, credential}: {username: string; credential: string},
): Promise<'granted' | 'grantedToAnyone' | number> {
  const ended = new AbortController();
  const deadline = setTimeout(() => ended.abort(), 10 * SECOND);
  try {
    const {incoming, send} = await connectTo(url, ended.signal);
    const ask = async (request: Message) => {
      send(request.bytes);
      for (let received = Buffer.alloc(0); ;) {
        received = Buffer.concat([received, (await incoming.next()).value[0]]);
        const answer = parseMessage(received);
        if (answer) {
          return answer;
        }
      }
    };
    const allocation = () =>
      new Message(methods.ALLOCATE, classes.REQUEST).setAttribute(
        'REQUESTED-TRANSPORT',
        RELAY_OVER_UDP,
      );

    const challenge = await ask(allocation());
    const firstRefusal = refusalIn(challenge);
    if (firstRefusal !== UNAUTHORISED) {
      return firstRefusal ?? 'grantedToAnyone';
    }
    const realm = challenge.getAttributeValue('REALM');
    const signed = (request: Message) =>
      request
        .setAttribute('USERNAME', username)
        .setAttribute('REALM', realm)
        .setAttribute('NONCE', challenge.getAttributeValue('NONCE'))
        .addMessageIntegrity(makeIntegrityKey(username, realm, credential));

    const refusal = refusalIn(await ask(signed(allocation())));
    if (!refusal) {
      await ask(
        signed(
          new Message(methods.REFRESH, classes.REQUEST).setAttribute(
            'LIFETIME',
            0,
          ),
        ),
      );
    }
    return refusal ?? 'granted';
  } finally {
    clearTimeout(deadline);
    ended.abort();
  }
}
