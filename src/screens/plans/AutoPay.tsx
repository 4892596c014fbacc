import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FREE_CANCELLATION_HOURS} from '../../../domain/booking/cancellation';
import {
  CHARGE_HOURS,
  CHARGE_NOTICE_HOURS,
  chargeTimeOf,
  withAutoPay,
} from '../../../domain/plans/autoPay';
import {nextUnpaidOf, type CarePlan} from '../../../domain/plans/plan';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ConversionNote} from '../../components/ConversionNote';
import {IconLine} from '../../components/IconLine';
import {Text} from '../../components/Text';
import {Toggle} from '../../components/Toggle';
import {useFormat} from '../../hooks/useFormat';
import {
  useEndAutoPayMutation,
  useStartAutoPayMutation,
} from '../../store/plans';
import {showFailureOf, showSuccess} from '../../utils/toast';
import {useSavedCard} from '../payments/useSavedCard';
import {ChargeStatus} from './ChargeStatus';
import {usePriceWithEstimate} from './usePriceWithEstimate';

interface AutoPayProps {
  plan: CarePlan;
  now: number;
}

function ConsentSheet({plan, now, onClose}: AutoPayProps & {onClose(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {card, terms, save, saving} = useSavedCard();
  const [start, starting] = useStartAutoPayMutation();
  const price = usePriceWithEstimate(plan);
  const next = nextUnpaidOf(plan);
  const firstCharge =
    next &&
    chargeTimeOf(withAutoPay(plan, {...terms, grantedAt: now}), next, now);

  async function agree() {
    if (
      (card || (await save()).data) &&
      !(await start({planId: plan.id, terms})).error
    ) {
      onClose();
      showSuccess(t('autoPay.started'));
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('autoPay.question')}
      failure={saving.error ?? starting.error}
      confirm={{
        label: t(card ? 'autoPay.agree' : 'autoPay.saveAndAgree'),
        busy: saving.isLoading || starting.isLoading,
        onPress: agree,
      }}
      closeLabel={t('plans.keep')}
      onClose={onClose}>
      <IconLine icon={CreditCard} variant="small">
        {t('autoPay.terms.charge', {
          price,
          card: card?.name ?? t('autoPay.newCard'),
          hours: CHARGE_HOURS,
        })}
      </IconLine>
      <IconLine icon={Bell} variant="small">
        {t('autoPay.terms.notice', {hours: CHARGE_NOTICE_HOURS})}
      </IconLine>
      <IconLine icon={CalendarX} variant="small">
        {t('autoPay.terms.cancel', {hours: FREE_CANCELLATION_HOURS})}
      </IconLine>
      <IconLine icon={Repeat} variant="small">
        {t('autoPay.terms.end')}
      </IconLine>
      <ConversionNote price={plan} />
      {!card && (
        <Text variant="small" color="muted">
          {t('savedCard.terms')}
        </Text>
      )}
      {next !== undefined && (
        <Banner
          tone={firstCharge ? 'info' : 'warning'}
          text={t(
            firstCharge ? 'autoPay.first' : 'autoPay.notNext',
            format.moment(firstCharge ?? next),
          )}
        />
      )}
    </ConfirmSheet>
  );
}

/** The patient's switch for a plan that pays for itself. Only turning it on asks anything. */
export function AutoPay({plan, now}: AutoPayProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {card} = useSavedCard();
  const [end, ending] = useEndAutoPayMutation();
  const [asking, setAsking] = useState(false);
  const {autoPay} = plan;
  const next = nextUnpaidOf(plan);

  const turnOff = () =>
    end({planId: plan.id})
      .unwrap()
      .then(
        () => showSuccess(t('autoPay.ended')),
        failure => showFailureOf(t('autoPay.notEnded'), failure),
      );

  if (!autoPay && next === undefined) {
    return null;
  }
  return (
    <Card>
      <Toggle
        label={t('autoPay.title')}
        on={!!autoPay}
        disabled={ending.isLoading}
        onChange={on => (on ? setAsking(true) : turnOff())}>
        <Text variant="strong">{t('autoPay.title')}</Text>
        {autoPay && card && <Text variant="small">{card.name}</Text>}
        <Text variant="small" color="muted">
          {autoPay
            ? t('autoPay.since', format.moment(autoPay.grantedAt, 'short'))
            : t('autoPay.hint')}
        </Text>
      </Toggle>
      {next !== undefined && <ChargeStatus plan={plan} at={next} now={now} />}
      {asking && (
        <ConsentSheet plan={plan} now={now} onClose={() => setAsking(false)} />
      )}
    </Card>
  );
}
