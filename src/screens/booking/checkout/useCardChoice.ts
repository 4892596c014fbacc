import {useEffect, useState} from 'react';
import type {CardChoice} from '../../../../domain/booking/checkout';
import {useSavedCard} from '../../payments/useSavedCard';

/** Which card pays. It is the saved one, until the patient picks another or a card is `declined`. */
export function useCardChoice(declined: boolean) {
  const {card, terms} = useSavedCard();
  const [wantsOther, setWantsOther] = useState(false);
  const [saves, setSaves] = useState(false);

  useEffect(() => {
    if (declined) {
      setWantsOther(true);
    }
  }, [declined]);

  const paying = wantsOther ? null : card;
  const typed = saves ? {saveUnder: terms} : undefined;
  const choice: CardChoice | undefined = paying
    ? {savedRef: paying.ref}
    : typed;

  return {saved: card, paying, choice, saves, setSaves, setWantsOther};
}
