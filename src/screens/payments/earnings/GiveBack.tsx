import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parsePrice} from '../../../../domain/directory/price';
import {
  balanceOf,
  figuresOf,
} from '../../../../domain/payments/earnings/ledger';
import {canGiveBack, refundableOf} from '../../../../domain/payments/giveBack';
import {returnedOf, type Payment} from '../../../../domain/payments/payment';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Choice} from '../../../components/Choice';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Fact} from '../../../components/Fact';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useFormat} from '../../../hooks/useFormat';
import {useGiveBackMutation} from '../../../store/payments';
import {showSuccess} from '../../../utils/toast';

interface GiveBackProps {
  payment: Payment;
  /** The patient's. */
  name: string;
}

function GiveBackSheet({
  payment,
  name,
  onClose,
}: GiveBackProps & {onClose(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [giveBack, {isLoading, error}] = useGiveBackMutation();
  const [inPart, setInPart] = useState(false);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const {bookingId, currency} = payment;
  const returnedMinor = returnedOf(payment);
  const most = refundableOf(payment);
  const asked = inPart ? parsePrice(typed, currency) : most;
  const amountMinor = asked && asked <= most ? asked : 0;
  const after = {...payment, returnedMinor: returnedMinor + amountMinor};
  const whole = {amount: format.money(most, currency)};
  const title = t('payments.giveBack.title', {name});

  async function send() {
    setTried(true);
    if (
      amountMinor &&
      !(await giveBack({bookingId, amountMinor, returnedMinor})).error
    ) {
      showSuccess(t('payments.giveBack.done'));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={title}
      failure={error}
      confirm={{
        label: amountMinor
          ? t('payments.giveBack.confirm', {
              amount: format.money(amountMinor, currency),
            })
          : t('payments.giveBack.action'),
        busy: isLoading,
        onPress: send,
      }}
      onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        {[false, true].map(part => (
          <Choice
            key={String(part)}
            role="radio"
            label={t(`payments.giveBack.${part ? 'part' : 'whole'}`, whole)}
            selected={part === inPart}
            onPress={() => setInPart(part)}
          />
        ))}
      </Column>
      {inPart && (
        <TextField
          label={t('payments.giveBack.amount', {currency})}
          inputMode="decimal"
          autoFocus
          value={typed}
          onChangeText={setTyped}
          error={
            !amountMinor && (tried || asked)
              ? t('payments.giveBack.invalid', whole)
              : undefined
          }
        />
      )}
      {amountMinor > 0 && (
        <Fact
          label={t('payments.giveBack.cost')}
          value={format.money(
            figuresOf(payment).netMinor - figuresOf(after).netMinor,
            currency,
          )}
        />
      )}
      {amountMinor > 0 && balanceOf(after) < 0 && (
        <Banner text={t('payments.giveBack.afterPayout')} />
      )}
      <Text variant="small" color="muted">
        {t('payments.giveBack.terms')}
      </Text>
    </ConfirmSheet>
  );
}

/** Lets a therapist refund a session that they earned, in whole or in part. */
export function GiveBack({payment, name, now}: GiveBackProps & {now: number}) {
  const {t} = useTranslation();
  // The sheet keeps the payment as it was on opening, so that a second try repeats the first.
  const [seen, setSeen] = useState<Payment>();

  return (
    <>
      {canGiveBack(payment, now) && (
        <Button
          variant="outline"
          icon={Undo2}
          label={t('payments.giveBack.action')}
          onPress={() => setSeen(payment)}
        />
      )}
      {seen && (
        <GiveBackSheet
          payment={seen}
          name={name}
          onClose={() => setSeen(undefined)}
        />
      )}
    </>
  );
}
