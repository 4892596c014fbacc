import type {CardConsent} from '../../../../domain/account/cardConsent';
import {DAY, MINUTE} from '../../../../domain/core/time';
import type {CardSummary} from '../../../../domain/payments/savedCard';
import {endAutoPayOf} from '../../account/cardConsent';
import {savedCards} from '../../collections';
import {conflict, createOrUpdate, retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readDocument} from '../../core/readDocument';

const FIRST_LOOK = 5 * MINUTE;

/** For a day, ever more rarely, the sweep looks for a card that its phone never reported. */
const nextLookAt = ({grantedAt}: CardConsent, now: number) =>
  now < grantedAt + DAY ? now + Math.max(FIRST_LOOK, now - grantedAt) : null;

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
    const settleAt =
      replaced.length > 0 ? now() + FIRST_LOOK : nextLookAt(consent, now());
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
    const awaited = {consent, settleAt: now() + FIRST_LOOK};
    await createOrUpdate(db.batch(), stored, awaited, {
      customerRef,
      card: null,
    }).commit();
    return {customerRef, card};
  });

/** From this write on the card is never charged. `settleCard` does the rest. */
export const cardRemoval = (now: number) => ({
  card: null,
  consent: null,
  settleAt: now,
});

export const markCardRemoved = (context: Context, patientId: string) =>
  retryOnConflict(async () => {
    const {db, now} = context;
    const stored = await readSavedCard(context, patientId);
    if (stored.exists) {
      await db.batch().update(stored.ref, cardRemoval(now())).commit();
    }
  });
