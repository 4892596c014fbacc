import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {HOST} from '../../dev/addresses';

const PASSED_ON = [
  'authorization',
  'content-type',
  'idempotency-key',
  'stripe-version',
];

/**
 * A real service cannot be made to fail, so this gives `work` an address on
 * loopback that loses either each `request` to it or each `reply` from it.
 */
export async function losingEach(lost, origin, work) {
  const line = createServer(async (request, response) => {
    if (lost === 'reply') {
      await fetch(new URL(request.url, origin), {
        method: request.method,
        headers: Object.entries(request.headers).filter(([name]) =>
          PASSED_ON.includes(name),
        ),
        body: (await text(request)) || undefined,
      }).then(reply => reply.text());
    }
    response.destroy();
  }).listen(0, HOST);
  await once(line, 'listening');
  try {
    return await work(`http://${HOST}:${line.address().port}`);
  } finally {
    line.close();
  }
}
