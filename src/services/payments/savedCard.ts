import {doc} from 'firebase/firestore';
import type {CardTerms} from '../../../domain/account/cardConsent';
import {
  confirmSavedCardCall,
  startSavingCardCall,
  type SavedCard,
} from '../../../domain/payments/savedCard';
import {Refusal} from '../../../domain/refusal';
import {callServer, currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';

export const watchSavedCard = ({backend}: Services) =>
  watchDocument<SavedCard>(
    doc(backend.db, 'savedCards', currentUserId(backend)),
  );

export interface SheetOpening {
  label: string;
  /** On a slow connection, the screen can close before the sheet is ready. */
  hasLeft(): boolean;
}

/** Saves a card with no charge, in place of any other. False if the patient gave up. */
export async function saveCard(
  {backend, cardSheet}: Services,
  {terms, label, hasLeft}: SheetOpening & {terms: CardTerms},
): Promise<boolean> {
  const {clientSecret, savedRef} = await callServer(
    backend,
    startSavingCardCall,
    {terms},
  );
  if (
    hasLeft() ||
    !(await cardSheet.present({purpose: 'save', clientSecret, label}))
  ) {
    return false;
  }
  const after = await callServer(backend, confirmSavedCardCall, {});
  if (!after.savedRef || after.savedRef === savedRef) {
    throw new Refusal('cardNotSaved');
  }
  return true;
}
