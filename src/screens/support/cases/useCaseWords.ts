import {useTranslation} from 'react-i18next';
import type {OwnCase} from '../../../../domain/support/cases/ownCase';
import {useFormat} from '../../../hooks/useFormat';
import {useOptionalUser} from '../../../hooks/useUser';
import {reasonOf} from './reasonOf';

/** A case's title, its kind where the title does not say it, and how it ended. */
export function useCaseWords(own: OwnCase) {
  const {t} = useTranslation();
  const format = useFormat();
  const side =
    useOptionalUser()?.role === 'therapist' ? 'therapist' : 'patient';
  // `other` says nothing, so such a case goes by its kind.
  const reason = own.reason === 'other' ? undefined : reasonOf(t, own);
  const kind = t(`help.kinds.${own.kind}`);

  function resultOf({result}: OwnCase) {
    if (result?.outcome !== 'remedied') {
      return t(`help.results.${result?.outcome ?? 'closed'}`);
    }
    const {refundMinor, coverMinor, retryRefund, currency} = result;
    const amountOf = (minor: number) => ({
      amount: format.money(minor, currency),
    });
    return [
      retryRefund && t('help.results.retried'),
      refundMinor > 0 &&
        t(`help.results.refunded.${side}`, amountOf(refundMinor)),
      coverMinor > 0 && t('help.results.covered', amountOf(coverMinor)),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return {title: reason ?? kind, kind: reason && kind, result: resultOf(own)};
}
