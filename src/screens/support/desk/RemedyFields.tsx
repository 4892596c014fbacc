import {useTranslation} from 'react-i18next';
import type {SessionOverview} from '../../../../domain/support/desk/caseFile';
import {
  remedyOf,
  type DecisionForm,
} from '../../../../domain/support/desk/decision';
import {
  balanceOf,
  figuresOf,
} from '../../../../domain/payments/earnings/ledger';
import {
  refundLimitOf,
  type Remedy,
} from '../../../../domain/payments/earnings/remedy';
import type {Payment} from '../../../../domain/payments/payment';
import {Banner} from '../../../components/Banner';
import {Choice} from '../../../components/Choice';
import {Fact} from '../../../components/Fact';
import {Column} from '../../../components/Layout';
import {TextField} from '../../../components/TextField';
import {useFormat} from '../../../hooks/useFormat';

/** Who gets and who bears what. */
function Consequences({payment, remedy}: {payment: Payment; remedy: Remedy}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {refundMinor, coverMinor, returnedMinor} = remedy;
  const money = (minor: number) => format.money(minor, payment.currency);
  const after = {
    ...payment,
    returnedMinor: returnedMinor + refundMinor,
    coveredMinor: figuresOf(payment).coveredMinor + coverMinor,
  };

  return (
    <Column role="status">
      {refundMinor > 0 && (
        <Fact label={t('decision.toPatient')} value={money(refundMinor)} />
      )}
      <Fact
        label={t('decision.toTherapist')}
        value={money(figuresOf(after).netMinor)}
      />
      {coverMinor > 0 && (
        <Fact label={t('decision.atOurCost')} value={money(coverMinor)} />
      )}
      {balanceOf(after) < Math.min(0, balanceOf(payment)) && (
        <Banner text={t('decision.afterPayout')} />
      )}
    </Column>
  );
}

interface RemedyFieldsProps {
  session: SessionOverview;
  form: DecisionForm;
  onChange(edits: Partial<DecisionForm>): void;
  tried: boolean;
}

export function RemedyFields({
  session,
  form,
  onChange,
  tried,
}: RemedyFieldsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {payment} = session;
  if (!payment) {
    return null;
  }
  const {currency} = payment;
  const remedy = remedyOf(form, session);
  const covered = remedyOf({...form, covers: true}, session);
  const most = format.money(refundLimitOf(payment).mostMinor, currency);

  return (
    <>
      {form.choice === 'refundPart' && (
        <TextField
          label={t('payments.giveBack.amount', {currency})}
          hint={t('decision.amountHint')}
          autoCorrect={false}
          defaultValue={form.amount}
          onChangeText={amount => onChange({amount})}
          error={
            tried && !remedy
              ? t('payments.giveBack.invalid', {amount: most})
              : undefined
          }
        />
      )}
      {covered && covered.refundMinor > 0 && covered.coverMinor > 0 && (
        <Choice
          role="checkbox"
          label={t('decision.covers')}
          selected={form.covers}
          onPress={() => onChange({covers: !form.covers})}
        />
      )}
      {remedy && !remedy.retryRefund && (
        <Consequences payment={payment} remedy={remedy} />
      )}
    </>
  );
}
