/** A context that notes each capture of a hold that had lapsed or been released before the operation began. */
export function watchingCaptures({context, standIns}, scene) {
  const abandoned = scene.holds
    .filter(({released, expiresAt}) => released || expiresAt < context.now())
    .map(({bookingId}) => bookingId);

  function capture(ref) {
    const {paymentId} = standIns.cards.state.intents[ref].metadata;
    if (abandoned.includes(paymentId)) {
      scene.abandonedCaptures.push(paymentId);
    }
    return context.cards.capture(ref);
  }
  return {...context, cards: {...context.cards, capture}};
}
