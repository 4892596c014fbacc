import {useTranslation} from 'react-i18next';
import {CARD_TERMS_VERSION} from '../../../domain/account/cardConsent';
import {useFormat} from '../../hooks/useFormat';
import {useIsShown} from '../../hooks/useIsShown';
import {useSaveCardMutation, useSavedCardQuery} from '../../store/payments';

const BRANDS: Record<string, string> = {
  amex: 'American Express',
  diners: 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

/** The patient's saved card, and what it takes to save one. */
export function useSavedCard() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const isShown = useIsShown();
  const query = useSavedCardQuery();
  const [saveCard, saving] = useSaveCardMutation();
  const card = query.data?.card;
  const terms = {version: CARD_TERMS_VERSION, language};
  const digits = `••••\u00a0${card?.last4}`;

  return {
    query,
    card: card && {
      ...card,
      digits,
      name: `${BRANDS[card.brand] ?? t('savedCard.card')} ${digits}`,
    },
    terms,
    saving,
    save: () =>
      saveCard({terms, label: t('savedCard.save'), hasLeft: () => !isShown()}),
  };
}
