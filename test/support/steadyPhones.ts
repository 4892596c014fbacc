import {redateLateDocuments} from './lateDocuments';
import {renewWhenStalled} from './listenChannels';
import {openPhone} from './phone';
import {worksAround} from './workarounds';

/** tsx, which runs the relay call, wraps named functions in a helper that a page lacks. */
const NAME_HELPER = 'window.__name = value => value';

const printRenewal = () =>
  console.log('Renewed the listeners of quiet phones.');

/** One test's phones, spared the Firestore emulator's faults. */
export function steadyPhones(browser, onRenewal = printRenewal) {
  const phones = [];
  const stalls = renewWhenStalled(phones, onRenewal);
  const scripts = worksAround('lateDocument')
    ? [NAME_HELPER, redateLateDocuments]
    : [];
  return {
    async open(user?, options?) {
      const phone = await openPhone(
        browser,
        {reducedMotion: 'reduce', ...options},
        scripts,
      );
      phones.push(phone);
      if (worksAround('missedCommit')) {
        stalls.watch(phone);
      }
      if (user) {
        await phone.signInDirectly(user);
      }
      return phone;
    },
    async close() {
      stalls.stop();
      await Promise.all(phones.map(phone => phone.close()));
    },
    crashes: () => phones.flatMap(phone => phone.crashes),
  };
}
