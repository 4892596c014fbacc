import {base64} from '@scure/base';
import {sampleKeyOf} from '../../dev/samples/keys';
import {accountKeyOf, newSecret} from '../../domain/sealing/keys';

/** The phone of a sample account that has started a new key, and lacks the sample one. */
export async function phoneWithNewKey({newPhone, server}, user) {
  const {secret, publicKey} = accountKeyOf(newSecret());
  await server.context.db
    .doc(`publicKeys/${user.id}`)
    .set({keys: [sampleKeyOf(user.id).publicKey, publicKey]});
  const phone = await newPhone();
  await phone.page.evaluate(
    ([name, entry]) => globalThis.localStorage.setItem(name, entry),
    [
      `keychain/phone-1/${user.id}.new`,
      JSON.stringify({secrets: [base64.encode(secret)]}),
    ],
  );
  await phone.signInDirectly(user);
  return phone;
}
