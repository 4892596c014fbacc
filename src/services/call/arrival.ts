import type {Signal} from '../../../domain/call/signal';

/** A visit announces itself with an offer to whoever is there. */
export const isArrival = ({to, body}: Signal): boolean =>
  to === null && body.type === 'offer';

/**
 * Picks, from each snapshot of a room's signals in the server's order, the new ones
 * that follow this visit's arrival. Both phones see the same order, so of two
 * arrivals only the later is answered, however close together they are.
 */
export function signalsAfter(arrivalId: string) {
  const seen = new Set<string>();
  return <Stored extends {id: string}>(all: Stored[]): Stored[] => {
    const place = all.findIndex(({id}) => id === arrivalId);
    if (place < 0 && !seen.has(arrivalId)) {
      return [];
    }
    const unseen = all.slice(place + 1).filter(({id}) => !seen.has(id));
    all.forEach(({id}) => seen.add(id));
    return unseen;
  };
}
