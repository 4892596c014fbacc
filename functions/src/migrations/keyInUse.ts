import {keyProofs} from '../collections';
import type {Job} from '../core/area';
import type {Context} from '../core/context';
import {decryptWith, encrypt} from '../core/encryption';

const proofIn = ({db}: Context) => keyProofs(db).doc('deployed');

/** Whether the deployed server encrypts with the same key as this process. */
export async function isKeyInUse(context: Context): Promise<boolean> {
  const proof = proofIn(context);
  const stored = (await proof.get()).data();
  const [key] = context.settings.SERVER_KEY;
  return Boolean(stored && decryptWith(key, proof.path, stored.encrypted));
}

/** An operator's shell has settings of its own. This lets it check its key before it writes anything under it. */
export const proveKey: Job = {
  name: 'proveKey',
  schedule: 'every 5 minutes',
  backlog: null,
  async run(context) {
    const proof = proofIn(context);
    await proof.set({
      encrypted: encrypt(context.settings, proof.path, Buffer.alloc(0)),
    });
  },
};
