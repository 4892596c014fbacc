import {useEffect} from 'react';
import type {Booking} from '../../../../domain/booking/booking';
import {useDropSharedCopiesMutation} from '../../../store/safety';
import {useNow} from '../../../hooks/useNow';
import {useShared, type Pair} from './useShared';

function Listening({pair}: {pair: Pair}) {
  useShared('emergencyDetails', pair);
  return null;
}

/**
 * Keeps the emergency details of the day's patients on a therapist's phone, for a call whose network fails.
 * Every minute it drops all other copies of what patients share, which no listener would see withdrawn.
 */
export function EmergencyCopies({sessions}: {sessions: Booking[]}) {
  const [dropCopies] = useDropSharedCopiesMutation({
    selectFromResult: () => ({}),
  });
  const now = useNow();
  const patientIds = sessions.map(({patientId}) => patientId).join();

  useEffect(() => {
    dropCopies({exceptDetailsOf: patientIds.split(',')});
  }, [dropCopies, patientIds, now]);

  return sessions.map(session => <Listening key={session.id} pair={session} />);
}
