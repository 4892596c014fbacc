import type {ListedTherapist} from '../../../../domain/directory/browse';
import type {Match} from '../../../../domain/directory/matching/matches';
import {Column} from '../../../components/Layout';
import {useNow} from '../../../hooks/useNow';
import {TherapistCard} from './TherapistCard';
import {useFreshNextSlots} from './useFreshNextSlots';

interface TherapistCardsProps {
  therapists: (ListedTherapist | Match)[];
  /** Called when a card's next slot has passed, and on coming back to the list. */
  onOutdated(): unknown;
}

export function TherapistCards({therapists, onOutdated}: TherapistCardsProps) {
  const now = useNow();
  useFreshNextSlots(therapists, now, onOutdated);

  return (
    <Column gap={12}>
      {therapists.map(therapist => (
        <TherapistCard key={therapist.listing.id} now={now} {...therapist} />
      ))}
    </Column>
  );
}
