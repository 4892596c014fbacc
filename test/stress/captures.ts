/** A context that notes each capture that was ruled out before the operation began: by its hold's end, or its plan's. */
export function watchingCaptures({context, standIns, read}, scene) {
  const abandoned = scene.holds
    .filter(({released, expiresAt}) => released || expiresAt < context.now())
    .map(({bookingId}) => bookingId);
  const stoppedPlans = scene.autoPaid
    .filter(({stopped}) => stopped)
    .map(({planId}) => planId);

  async function capture(ref) {
    const {paymentId} = standIns.cards.state.intents[ref].metadata;
    if (abandoned.includes(paymentId)) {
      scene.abandonedCaptures.push(paymentId);
    }
    const {autoPay, plan} = await read(`payments/${paymentId}`);
    if (autoPay && stoppedPlans.includes(plan.id)) {
      scene.stoppedCaptures.push(paymentId);
    }
    return context.cards.capture(ref);
  }
  return {...context, cards: {...context.cards, capture}};
}
