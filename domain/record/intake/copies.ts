import {v5 as uuidOf} from 'uuid';
import {keepsToForm} from '../../core/forms/answers';
import {isSameWording} from '../../core/forms/form';
import type {Filed} from './filed';
import {consentFormOf, intakeFormOf, type IntakeOffer} from './offer';
import type {Answered, Submission} from './submission';

function wasOffered({kind, form, source}: Answered, offer: IntakeOffer) {
  const offered =
    kind === 'consent'
      ? [consentFormOf(offer, source.language)]
      : [false, true].map(withMatching =>
          intakeFormOf(offer, source.language, withMatching),
        );
  return offered.some(one => isSameWording(one, form));
}

/**
 * The record's copies of what a patient sent, given oldest first. `offers` are those that were made
 * to this patient, and a form with any other wording gets no copy. Nor does a repeated withdrawal.
 */
export function copiesOf(
  sent: {id: string; at: number; content: Submission | null}[],
  offers: IntakeOffer[],
) {
  const copies: {sourceId: string; content: Filed}[] = [];
  let isWithdrawn = false;
  for (const {id: sourceId, at: sentAt, content} of sent) {
    if (content?.kind === 'withdrawal' && !isWithdrawn) {
      isWithdrawn = true;
      copies.push({sourceId, content: {kind: content.kind, sentAt}});
    } else if (
      content &&
      'form' in content &&
      offers.some(offer => wasOffered(content, offer)) &&
      keepsToForm(content, content.source.language)
    ) {
      const {kind, form, answers} = content;
      const copy = {form, answers, sentAt};
      isWithdrawn &&= kind !== 'consent';
      copies.push({
        sourceId,
        content:
          kind === 'intake'
            ? {...copy, kind, filledBy: 'patient'}
            : {...copy, kind},
      });
    }
  }
  return copies;
}

/** The same on every phone, so that two make one entry. A patient cannot aim it at another entry. */
export const filedIdOf = (threadId: string, sourceId: string): string =>
  uuidOf(`amaina://threads/${threadId}/submissions/${sourceId}`, uuidOf.URL);
