import {createHmac} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {Message, classes, makeIntegrityKey, parseMessage} from 'werift-ice';
import {HOST} from '../../dev/addresses';

const REALM = 'amaina.example';

/** A TURN server that checks credentials as coturn does, and relays nothing. With no secret it lets anyone in. */
export async function startRelay(secret) {
  const socket = createSocket('udp4').bind(0, HOST);
  await once(socket, 'listening');
  const relay = {
    secret,
    url: `turn:${HOST}:${socket.address().port}`,
    close: () => socket.close(),
  };

  function isSigned(bytes, username) {
    const password = createHmac('sha1', relay.secret)
      .update(username)
      .digest('base64');
    return parseMessage(bytes, makeIntegrityKey(username, REALM, password));
  }

  socket.on('message', (bytes, {port, address}) => {
    const request = parseMessage(bytes);
    const username = request.getAttributeValue('USERNAME');
    const reply = kind =>
      new Message(request.messageMethod, kind, request.transactionId);
    const answer =
      !relay.secret || (username && isSigned(bytes, username))
        ? reply(classes.RESPONSE)
        : reply(classes.ERROR)
            .setAttribute('ERROR-CODE', [401, 'Unauthorized'])
            .setAttribute('REALM', REALM)
            .setAttribute('NONCE', Buffer.from('once'));
    socket.send(answer.bytes, port, address);
  });
  return relay;
}
