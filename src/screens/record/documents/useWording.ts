import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {letterheadOf} from '../../../hooks/usePdf';
import {useUser} from '../../../hooks/useUser';
import {useSignatureQuery} from '../../../store/record/record';
import {useScoreWords} from '../scales/useScoreWords';
import {useEntryWords} from '../entries/useEntryWords';

/** All that it takes to word one of a therapist's documents. */
export function useWording() {
  const {t} = useTranslation();
  const {displayName, role} = useUser();
  const signature = useSignatureQuery(undefined, {skip: role !== 'therapist'});

  return {
    t,
    format: useFormat(),
    words: useEntryWords('withYear'),
    scores: useScoreWords(),
    letterhead: letterheadOf(t, signature.data ?? {name: displayName}),
  };
}

export type Wording = ReturnType<typeof useWording>;
