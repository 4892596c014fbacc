import {STALLED_AFTER, worksAround} from './workarounds';

const messagesIn = body =>
  [...body]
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
  const {url, last, targets} = channel;
  const database = url.searchParams.get('database');
  // The page's last request may not have arrived. The emulator waits at a gap, and skips a repeat.
  const messages = [
    ...last.messages,
    ...[...targets].map(removeTarget => ({database, removeTarget})),
  ];
  const body = new URLSearchParams({count: messages.length, ofs: last.offset});
  messages.forEach((message, at) =>
    body.set(`req${at}___data__`, JSON.stringify(message)),
  );
  await send(channel, {AID: 0}, {method: 'POST', body});
  await terminate(channel);
}

/** A script for the page. The SDK ends a channel with a beacon, after which nothing could remove its listeners. */
export const KEEP_CHANNELS = worksAround('deadListeners')
  ? 'navigator.sendBeacon = () => true'
  : '';

/** Follows a page's channel, and clears each that a restart or a lost connection replaces. */
export function trackChannel(page) {
  let channel;
  const endingWith = end => async () => {
    const ending = channel;
    channel = undefined;
    if (ending?.url && ending.last) {
      await end(ending);
    }
  };
  const clear = endingWith(
    ending => worksAround('deadListeners') && emptyAndTerminate(ending),
  );

  const sessions = new Set();
  page.on('request', request => {
    const url = new URL(request.url());
    const session = url.searchParams.get('SID');
    if (!url.pathname.endsWith('/Listen/channel')) {
      return;
    }
    if (!session) {
      clear();
      channel = {targets: new Set()};
    } else if (channel && !sessions.has(session)) {
      sessions.add(session);
      Object.assign(channel, {url, session});
    } else if (channel?.session !== session) {
      return;
    }
    const body = new URLSearchParams(request.postData() ?? '');
    if (body.has('ofs')) {
      channel.last = {offset: body.get('ofs'), messages: messagesIn(body)};
      for (const {addTarget, removeTarget} of channel.last.messages) {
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
