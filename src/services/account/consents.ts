import {doc} from 'firebase/firestore';
import type {z} from 'zod';
import {
  withdrawConsentCall,
  type Consents,
} from '../../../domain/account/consent';
import {callServer, currentUserId} from '../core/backend';
import {ANSWERS_DRAFT} from '../directory/matching';
import type {Services} from '../core/services';
import {draftsOf} from '../sealing/drafts';
import {vaultOf} from '../sealing/vault';
import {watchDocument} from '../core/watch';

export const watchConsents = ({backend}: Services) =>
  watchDocument<Consents>(doc(backend.db, 'consents', currentUserId(backend)));

export async function withdrawConsent(
  services: Services,
  input: z.input<typeof withdrawConsentCall.input>,
): Promise<void> {
  const drafts = draftsOf(vaultOf(services));
  await callServer(services.backend, withdrawConsentCall, input);
  if (input.purpose === 'healthData') {
    await drafts.set(ANSWERS_DRAFT, null);
  }
}
