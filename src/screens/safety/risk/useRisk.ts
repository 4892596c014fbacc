import {useEffect, useRef, useState} from 'react';
import type {Thread} from '../../../../domain/messages/thread';
import type {RiskMark} from '../../../services/safety/riskMarks';
import {riskOf, type Message} from '../../../services/safety/risk';
import {useSide} from '../../../hooks/useUser';
import {useObservable} from '../../../hooks/useObservable';
import {useVault} from '../../../hooks/useVault';

export const useRisk = () => riskOf(useVault());

/** What a therapist has yet to review. A patient has none. */
export const useRiskMarks = (): RiskMark[] => useObservable(useRisk().marks);

/** On a therapist's phone, the ids of those messages that may speak of a risk, as each is found. */
export function useRiskyMessages({patientId}: Thread, messages: Message[]) {
  const {suggestsRisk} = useRisk();
  const isTherapist = useSide() === 'therapist';
  const [risky, setRisky] = useState<string[]>([]);
  const asked = useRef(new WeakSet<Message>());

  useEffect(() => {
    const unasked = messages.filter(
      one => isTherapist && !asked.current.has(one),
    );
    unasked.forEach(async message => {
      asked.current.add(message);
      if (await suggestsRisk(patientId, message)) {
        setRisky(ids =>
          ids.includes(message.id) ? ids : [...ids, message.id],
        );
      }
    });
  }, [isTherapist, suggestsRisk, patientId, messages]);

  return risky;
}
