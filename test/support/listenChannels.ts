import {SECOND} from '../../domain/time';

// Two faults of the Firestore emulator:
// - It keeps a dead page's listeners, and runs their queries again at every commit.
// - A listener that starts during a commit can miss that commit, and is never told.
// Ending a channel mends both, since a live page then listens afresh.

/** Far longer than a step takes, and well within what a test waits for one. */
const STALLED_AFTER = 12 * SECOND;

/** The request that the SDK sends when it stops. */
function endingOf(url) {
  const ending = new URL(url);
  ending.search = new URLSearchParams({
    VER: 8,
    database: url.searchParams.get('database'),
    SID: url.searchParams.get('SID'),
    RID: 1,
    TYPE: 'terminate',
  });
  return ending.href;
}

/** Returns the way to end a page's channels. */
export function trackChannels(page) {
  const endings = new Set();
  page.on('request', request => {
    const url = new URL(request.url());
    if (
      url.searchParams.has('SID') &&
      url.pathname.endsWith('/Listen/channel')
    ) {
      endings.add(endingOf(url));
    }
  });
  return () => Promise.all([...endings].map(ending => fetch(ending)));
}

/** Has a test's phones listen afresh whenever none of them has sent anything for a long while. */
export function renewWhenStalled(phones) {
  let timer;
  const renew = () =>
    Promise.allSettled(phones.map(phone => phone.endChannels()));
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
