import type {EntryContent} from '../../../../domain/record/entry';
import {Refusal} from '../../../../domain/refusal';
import {notesOn} from '../../../../domain/sealing/lists';
import {useRecord} from '../../../hooks/useRecord';
import {useVault} from '../../../hooks/useVault';
import {serverNow} from '../../../services/core/clock';
import {useSignatureQuery} from '../../../store/record/record';
import {useAskToSaveCode} from '../../sealing/keys/KeyReminder';

type Unsigned<Content> = Content extends unknown
  ? Omit<Content, 'signature'>
  : never;

export type ToSign = Unsigned<EntryContent<'addendum' | 'diagnosis' | 'goal'>>;

/** Gives the viewer's signature. It throws on a phone that has never been told it. */
export function useSignature() {
  const {data} = useSignatureQuery();

  return () => {
    if (!data) {
      throw new Refusal(data === null ? 'notAllowed' : 'offline');
    }
    return data;
  };
}

/** Signs an entry and queues it. It goes last, even if this phone's clock is behind. */
export function useAddSigned(patientId: string) {
  const {queue, keyring} = useVault();
  const [newest] = useRecord(patientId).entries;
  const signature = useSignature();
  const askToSaveCode = useAskToSaveCode();

  return async (content: ToSign, id?: string) => {
    // It throws on a phone that lacks the key which would seal it.
    keyring.current();
    await queue.add({
      id,
      list: notesOn(patientId),
      at: Math.max(serverNow(), (newest?.at ?? 0) + 1),
      content: {...content, signature: signature()},
    });
    askToSaveCode();
  };
}
