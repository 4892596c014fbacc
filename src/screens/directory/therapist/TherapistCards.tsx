import type {Offer} from '../../../../domain/directory/browse';
import type {Match} from '../../../../domain/directory/matching/matches';
import {Column} from '../../../components/Layout';
import {useNow} from '../../../hooks/useNow';
import {TherapistCard} from './TherapistCard';
import {useFreshOffers} from './useFreshOffers';

interface TherapistCardsProps {
  offers: (Offer | Match)[];
  /** Called when a card's next slot has passed, and on coming back to the list. */
  onOutdated(): unknown;
}

export function TherapistCards({offers, onOutdated}: TherapistCardsProps) {
  const now = useNow();
  useFreshOffers(offers, now, onOutdated);

  return (
    <Column gap={12}>
      {offers.map(offer => (
        <TherapistCard key={offer.listing.id} now={now} {...offer} />
      ))}
    </Column>
  );
}
