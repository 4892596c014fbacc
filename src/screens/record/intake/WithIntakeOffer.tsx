import type {ReactNode} from 'react';
import type {IntakeOffer} from '../../../../domain/record/intake/offer';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useIntakeOfferQuery} from '../../../store/record/intake';

interface WithIntakeOfferProps {
  therapistId: string;
  /** The header's title meanwhile. */
  title: string;
  children(offer: IntakeOffer): ReactNode;
}

/** Stands in place of a screen until it has the therapist's questions and consent text. */
export function WithIntakeOffer({
  therapistId,
  title,
  children,
}: WithIntakeOfferProps) {
  const query = useIntakeOfferQuery(therapistId);

  return query.currentData ? (
    children(query.currentData)
  ) : (
    <Screen title={title}>
      <Loaded query={query} />
    </Screen>
  );
}
