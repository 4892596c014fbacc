import {SECOND} from '../../domain/time';

// Two faults of the Firestore emulator:
// - It runs a listener's query again at every commit until that listener is removed, even once its channel
//   has ended. Those of a few dozen dead pages make every write take seconds.
// - A listener that starts during a commit can miss that commit, and is never told.
// Emptying and ending a channel mends both, since a live page then listens afresh.

/** Far longer than a step takes, and well within what a test waits for one. */
const STALLED_AFTER = 12 * SECOND;

const messagesIn = request =>
  [...new URLSearchParams(request.postData() ?? '')]
    .filter(([name]) => name.endsWith('___data__'))
    .map(([, message]) => JSON.parse(message));

/** Sends what the SDK would if it stopped each listener, and then itself. */
async function endChannel({url, sent, targets}) {
  const database = url.searchParams.get('database');
  const send = (query, options?) =>
    fetch(
      `${url.origin}${url.pathname}?${new URLSearchParams({
        VER: 8,
        database,
        SID: url.searchParams.get('SID'),
        RID: 1,
        ...query,
      })}`,
      // The emulator closes each of these connections without saying so.
      {headers: {connection: 'close'}, ...options},
    );
  const body = new URLSearchParams({count: targets.size, ofs: sent});
  [...targets].forEach((removeTarget, at) =>
    body.set(`req${at}___data__`, JSON.stringify({database, removeTarget})),
  );
  await send({AID: 0}, {method: 'POST', body});
  await send({TYPE: 'terminate'});
}

/** Follows a page's channel, ends each that a restart or a lost connection replaces, and returns the way to end the last. */
export function trackChannel(page) {
  let channel;
  async function end() {
    const ending = channel;
    channel = undefined;
    if (ending) {
      await endChannel(ending);
    }
  }

  page.on('response', response => {
    const url = new URL(response.url());
    if (!url.pathname.endsWith('/Listen/channel') || !response.ok()) {
      return;
    }
    if (!url.searchParams.has('SID')) {
      end();
      channel = {sent: 0, targets: new Set()};
    }
    if (channel && url.searchParams.get('TYPE') !== 'terminate') {
      channel.url = url;
      for (const {addTarget, removeTarget} of messagesIn(response.request())) {
        channel.sent += 1;
        if (addTarget) {
          channel.targets.add(addTarget.targetId);
        } else {
          channel.targets.delete(removeTarget);
        }
      }
    }
  });
  return end;
}

/** Has a test's phones listen afresh whenever none of them has sent anything for a long while. */
export function renewWhenStalled(phones) {
  let timer;
  const renew = () =>
    Promise.allSettled(phones.map(phone => phone.endChannel()));
  function onRequest(request) {
    if (request.method() === 'POST') {
      clearTimeout(timer);
      timer = setTimeout(renew, STALLED_AFTER);
    }
  }
  return {
    watch: ({page}) => page.on('request', onRequest),
    stop() {
      phones.forEach(({page}) => page.off('request', onRequest));
      clearTimeout(timer);
    },
  };
}
