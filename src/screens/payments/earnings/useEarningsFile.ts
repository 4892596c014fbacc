import {useTranslation} from 'react-i18next';
import {decimalMarkIn, toCsv} from '../../../../domain/core/csv';
import {plainAmount} from '../../../../domain/core/money';
import {instantsOf, type Period} from '../../../../domain/core/period';
import {figuresOf} from '../../../../domain/payments/earnings/ledger';
import {shareStatusOf} from '../../../../domain/payments/earnings/shareStatus';
import {useServices} from '../../../context/ServicesContext';
import {useFormat} from '../../../hooks/useFormat';
import {useHomeCountry} from '../../../hooks/useHomeCountry';
import {
  fetchSessions,
  MOST_SESSIONS_FETCHED,
} from '../../../services/booking/sessions';
import {serverNow} from '../../../services/core/clock';
import {readCharges} from '../../../services/payments/earnings';

const AMOUNTS = ['gross', 'refunds', 'fee', 'covered', 'net'] as const;

/** Gives a way to make a spreadsheet with a row for each charged session. A period with none gives no file. */
export function useEarningsFile() {
  const {t} = useTranslation();
  const format = useFormat();
  const decimalMark = decimalMarkIn(useHomeCountry());
  const services = useServices();

  return async (period: Period, withNames: boolean) => {
    const range = instantsOf(period, format.timeZone);
    const [charges, sessions] = await Promise.all([
      readCharges(services, range),
      withNames
        ? fetchSessions(services, {
            ...range,
            as: 'therapist',
            order: 'asc',
            count: MOST_SESSIONS_FETCHED,
          })
        : [],
    ]);
    const payers = new Map(sessions.map(one => [one.id, one.patientName]));
    const heading = [
      t('payments.sessionOn'),
      t('payments.receipt'),
      t('earnings.currency'),
      ...AMOUNTS.map(name => t(`earnings.${name}`)),
      t('earnings.state'),
      ...(withNames ? [t('receipt.payer')] : []),
    ];
    const rows = charges.map(payment => [
      `${format.dateOf(payment.startAt)} ${format.time(payment.startAt)}`,
      payment.receiptNumber ?? '',
      payment.currency,
      ...AMOUNTS.map(name =>
        plainAmount(
          figuresOf(payment)[`${name}Minor`],
          payment.currency,
        ).replace('.', decimalMark),
      ),
      t(`earnings.shares.${shareStatusOf(payment, serverNow())}`),
      ...(withNames ? [payers.get(payment.bookingId) ?? ''] : []),
    ]);
    if (rows.length > 0) {
      return {
        name: `amaina-${period.from}-${period.to}.csv`,
        mimeType: 'text/csv',
        text: toCsv([heading, ...rows], decimalMark),
      };
    }
  };
}
