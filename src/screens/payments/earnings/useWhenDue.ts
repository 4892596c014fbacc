import {useTranslation} from 'react-i18next';
import type {WithheldReason} from '../../../../domain/payments/earnings/withheld';
import type {Payment} from '../../../../domain/payments/payment';
import {useFormat} from '../../../hooks/useFormat';

/** Gives a way to say when a withheld share is due. */
export function useWhenDue(now: number) {
  const {t} = useTranslation();
  const format = useFormat();

  return ({payableAt = 0}: Payment, reason: WithheldReason) =>
    payableAt > now
      ? t(`earnings.withheld.due.${reason}`, format.moment(payableAt, 'short'))
      : t('earnings.withheld.due.onDecision');
}
