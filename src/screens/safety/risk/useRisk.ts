import {useEffect, useState} from 'react';
import type {Thread} from '../../../../domain/messages/thread';
import {useServices} from '../../../context/ServicesContext';
import type {RiskMark} from '../../../services/safety/riskMarks';
import {riskOf, type Message} from '../../../services/safety/risk';
import {useSide} from '../../../hooks/useUser';
import {useObservable} from '../../../hooks/useObservable';
import {useVault} from '../../../hooks/useVault';

export const useRisk = () => riskOf(useServices(), useVault());

/** What a therapist has yet to review. A patient has none. */
export const useRiskMarks = (): RiskMark[] => useObservable(useRisk().marks);

/** On a therapist's phone, the ids of those messages that may speak of a risk, as each is found. */
export function useRiskyMessages(thread: Thread, messages: Message[]) {
  const {suggestsRisk} = useRisk();
  const isTherapist = useSide() === 'therapist';
  const [risky, setRisky] = useState<string[]>([]);

  useEffect(() => {
    (isTherapist ? messages : []).forEach(async message => {
      if (await suggestsRisk(thread, message)) {
        setRisky(ids =>
          ids.includes(message.id) ? ids : [...ids, message.id],
        );
      }
    });
  }, [isTherapist, suggestsRisk, thread, messages]);

  return risky;
}
