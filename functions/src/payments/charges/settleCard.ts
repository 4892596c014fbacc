import type {CardConsent} from '../../../../domain/account/cardConsent';
import {HOUR, MINUTE} from '../../../../domain/core/time';
import type {CardSummary} from '../../../../domain/payments/savedCard';
import {endAutoPayOf} from '../../account/cardConsent';
import {savedCards} from '../../collections';
import {conflict, retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readDocument} from '../../core/readDocument';

/** How long the sweep looks out for a card whose phone never reported it. */
const AWAITED_FOR = HOUR;
const LOOK_EVERY = 5 * MINUTE;

export const readSavedCard = ({db}: Context, patientId: string) =>
  readDocument(savedCards(db).doc(patientId));

/**
 * Makes our record and the processor's agree: the newest card there is the
 * saved one, and no other is kept. It may run twice, or stop after any step.
 */
export const settleCard = (
  context: Context,
  patientId: string,
): Promise<CardSummary | null> =>
  retryOnConflict(async () => {
    const {db, cards, now} = context;
    const stored = await readSavedCard(context, patientId);
    const saved = stored.data();
    if (!saved) {
      return null;
    }
    const {customerRef, consent} = saved;
    const unchanged = {lastUpdateTime: stored.updateTime};
    const held = consent && (await cards.listCards(customerRef));
    // The operator can remove a card too, in the processor's dashboard.
    if (!held || (saved.card && held.length === 0)) {
      await endAutoPayOf(context, patientId);
      await cards.deleteCustomer(customerRef);
      await db.batch().delete(stored.ref, unchanged).commit();
      return null;
    }
    const [card = null, ...replaced] = held;
    const looksAgain =
      replaced.length > 0 || now() < consent.grantedAt + AWAITED_FOR;
    const settleAt = looksAgain ? now() + LOOK_EVERY : null;
    await db.batch().update(stored.ref, {card, settleAt}, unchanged).commit();
    await Promise.all(replaced.map(({ref}) => cards.detachCard(ref)));
    return card;
  });

/** Records the consent before a card can reach the processor, so that none is kept there untracked. */
export const expectCard = (
  context: Context,
  patientId: string,
  consent: CardConsent,
) =>
  retryOnConflict(async () => {
    const {db, cards, now} = context;
    // A removal must finish first, or the new card would take over its plans.
    const card = await settleCard(context, patientId);
    const stored = await readSavedCard(context, patientId);
    const saved = stored.data();
    if (saved && !saved.consent) {
      throw conflict();
    }
    const customerRef = saved?.customerRef ?? (await cards.addCustomer());
    const awaited = {consent, settleAt: now() + LOOK_EVERY};
    const batch = db.batch();
    if (saved) {
      batch.update(stored.ref, awaited, {lastUpdateTime: stored.updateTime});
    } else {
      batch.create(stored.ref, {...awaited, customerRef, card: null});
    }
    await batch.commit();
    return {customerRef, card};
  });

/** From this write on the card is never charged. `settleCard` does the rest. */
export const cardRemoval = (now: number) => ({
  card: null,
  consent: null,
  settleAt: now,
});

export const markCardRemoved = ({db, now}: Context, patientId: string) =>
  retryOnConflict(async () => {
    const stored = await readDocument(savedCards(db).doc(patientId));
    if (stored.exists) {
      await db.batch().update(stored.ref, cardRemoval(now())).commit();
    }
  });
