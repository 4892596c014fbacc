import CreditCard from 'lucide-react-native/icons/credit-card';
import {useTranslation} from 'react-i18next';
import {Choice} from '../../../components/Choice';
import {Column} from '../../../components/Layout';
import {useHasAutoPay} from '../../payments/AutoPayEnds';
import type {useCardChoice} from './useCardChoice';

interface CardChoicesProps {
  cards: ReturnType<typeof useCardChoice>;
  disabled: boolean;
}

export function CardChoices({cards, disabled}: CardChoicesProps) {
  const {t} = useTranslation();
  const {saved, paying, saves, setSaves, setWantsOther} = cards;
  const terms = [t('savedCard.terms')];
  if (useHasAutoPay()) {
    terms.push(t('savedCard.planFollows'));
  }

  return (
    <Column>
      {saved && (
        <Column role="radiogroup" aria-label={t('savedCard.card')}>
          <Choice
            role="radio"
            icon={CreditCard}
            label={saved.name}
            selected={!!paying}
            disabled={disabled}
            onPress={() => setWantsOther(false)}
          />
          <Choice
            role="radio"
            label={t('savedCard.other')}
            selected={!paying}
            disabled={disabled}
            onPress={() => setWantsOther(true)}
          />
        </Column>
      )}
      {!paying && (
        <Choice
          role="checkbox"
          label={t(saved ? 'savedCard.saveInstead' : 'savedCard.saveForLater')}
          description={terms.join(' ')}
          selected={saves}
          disabled={disabled}
          onPress={() => setSaves(!saves)}
        />
      )}
    </Column>
  );
}
