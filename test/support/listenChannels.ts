import {SECOND} from '../../domain/core/time';
import {worksAround} from './workarounds';

/** Far longer than a step takes, and well within what a test waits for one. */
const STALLED_AFTER = 12 * SECOND;

const messagesIn = request =>
  [...new URLSearchParams(request.postData() ?? '')]
    .filter(([name]) => name.endsWith('___data__'))
    .map(([, message]) => JSON.parse(message));

const send = ({url}, query, options?) =>
  fetch(
    `${url.origin}${url.pathname}?${new URLSearchParams({
      VER: 8,
      database: url.searchParams.get('database'),
      SID: url.searchParams.get('SID'),
      RID: 1,
      ...query,
    })}`,
    // The emulator closes each of these connections without saying so.
    {headers: {connection: 'close'}, ...options},
  );

const terminate = channel => send(channel, {TYPE: 'terminate'});

/** Only for a channel that nothing reads: the SDK stops for good on hearing of a removal that it did not ask for. */
async function emptyAndTerminate(channel) {
  const {url, sent, targets} = channel;
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({count: targets.size, ofs: sent});
  [...targets].forEach((removeTarget, at) =>
    body.set(`req${at}___data__`, JSON.stringify({database, removeTarget})),
  );
  await send(channel, {AID: 0}, {method: 'POST', body});
  await terminate(channel);
}

/** Follows a page's channel, and clears each that a restart or a lost connection replaces. */
export function trackChannel(page) {
  let channel;
  const endingWith = end => async () => {
    const ending = channel;
    channel = undefined;
    if (ending) {
      await end(ending);
    }
  };
  const clear = endingWith(
    ending => worksAround('deadListeners') && emptyAndTerminate(ending),
  );

  page.on('response', response => {
    const url = new URL(response.url());
    if (!url.pathname.endsWith('/Listen/channel') || !response.ok()) {
      return;
    }
    if (!url.searchParams.has('SID')) {
      clear();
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
  return {clear, renew: endingWith(terminate)};
}

/** Has a test's online phones listen afresh whenever none of them has sent anything for a long while, and says so. */
export function renewWhenStalled(phones, onRenewal) {
  const unanswered = new Set();
  let timer, answeredAt;
  function renew() {
    const online = phones.filter(
      phone => !phone.isOffline() && !phone.page.isClosed(),
    );
    if (online.length > 0) {
      const at = Date.now();
      onRenewal({at, idleFor: unanswered.size > 0 ? 0 : at - answeredAt});
      Promise.allSettled(online.map(phone => phone.renewChannel()));
    }
  }
  function onRequest(request) {
    if (request.method() === 'POST') {
      unanswered.add(request);
      clearTimeout(timer);
      timer = setTimeout(renew, STALLED_AFTER);
    }
  }
  function onEnd(request) {
    if (unanswered.delete(request)) {
      answeredAt = Date.now();
    }
  }
  return {
    watch: ({page}) =>
      page
        .on('request', onRequest)
        .on('requestfinished', onEnd)
        .on('requestfailed', onEnd),
    stop() {
      phones.forEach(({page}) => page.off('request', onRequest));
      clearTimeout(timer);
    },
  };
}
