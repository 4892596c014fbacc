import {useTranslation} from 'react-i18next';
import type {CaseFile} from '../../../../domain/support/desk/caseFile';
import {
  choicesFor,
  type DecisionChoice,
} from '../../../../domain/support/desk/decision';
import {
  coverLimitOf,
  refundLimitOf,
} from '../../../../domain/payments/earnings/remedy';
import {stillOwedOf} from '../../../../domain/payments/payment';
import {Choice} from '../../../components/Choice';
import {Field} from '../../../components/Field';
import {Column} from '../../../components/Layout';
import {useFormat} from '../../../hooks/useFormat';

interface DecisionChoicesProps {
  file: CaseFile;
  value: DecisionChoice | null;
  onChange(choice: DecisionChoice): void;
  tried: boolean;
}

/** The ways in which this case can close, and why a refund is not among them. */
export function DecisionChoices({
  file,
  value,
  onChange,
  tried,
}: DecisionChoicesProps) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const choices = choicesFor(file);
  const payment = file.session?.payment;
  const refund = payment && refundLimitOf(payment);
  const amounts: Partial<Record<DecisionChoice, string>> =
    payment && refund
      ? {
          retryRefund: money(stillOwedOf(payment), payment.currency),
          refundWhole: money(refund.mostMinor, payment.currency),
          cover: t('decision.coverNote', {
            amount: money(coverLimitOf(payment).mostMinor, payment.currency),
          }),
        }
      : {};
  const obstacle = !choices.includes('retryRefund') && refund?.obstacle;

  return (
    <Field
      hint={obstacle ? t(`decision.obstacles.${obstacle}`) : undefined}
      error={tried && !value ? t('decision.choiceMissing') : undefined}>
      <Column role="radiogroup" aria-label={t('decision.title')}>
        {choices.map(choice => (
          <Choice
            key={choice}
            role="radio"
            label={[t(`decision.choices.${choice}`), amounts[choice]]
              .filter(Boolean)
              .join(': ')}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Column>
    </Field>
  );
}
