import {redateLateDocuments} from './lateDocuments';
import {renewWhenStalled} from './listenChannels';
import {openPhone} from './phone';

/** One test's phones, spared the Firestore emulator's faults. */
export function steadyPhones(browser) {
  const phones = [];
  const stalls = renewWhenStalled(phones);
  return {
    async open(user?, options?) {
      const phone = await openPhone(browser, options, [redateLateDocuments]);
      phones.push(phone);
      stalls.watch(phone);
      if (user) {
        await phone.signIn(user);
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
