import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {readSessionPrice} from '../../../domain/directory/price';
import {offerExpiry, offerSlots} from '../../../domain/plans/offer';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {PriceField} from '../../components/PriceField';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {Text} from '../../components/Text';
import {useLeaveGuard} from '../../components/useLeaveGuard';
import {useCurrentFailure} from '../../hooks/useCurrentFailure';
import {useFormat} from '../../hooks/useFormat';
import {useLateFailure} from '../../hooks/useLateFailure';
import {useOnline} from '../../hooks/useOnline';
import {usePatient} from '../../hooks/useThreads';
import {useOfferSessionMutation} from '../../store/plans';
import type {ScreenProps} from '../../types/routes';
import {describeFailure, showSuccess} from '../../utils/toast';
import {SlotCalendar} from '../scheduling/slots/SlotCalendar';
import {useChosenSlot} from '../scheduling/slots/useChosenSlot';
import {WithCalendar, type OwnCalendar} from './WithCalendar';

const RATES = ['usual', 'lower', 'free'] as const;

type OfferSessionProps = ScreenProps<'OfferSession'>;

function OfferForm({
  navigation,
  route,
  calendar,
  listing,
}: OfferSessionProps & OwnCalendar) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const run = useLateFailure();
  const {patientId} = route.params;
  const name = usePatient(patientId).data?.patientName;
  const slots = useMemo(() => offerSlots(calendar), [calendar]);
  const [planId] = useState(() => uuid());
  const [startAt, choose] = useChosenSlot(slots, calendar.now);
  const [rate, setRate] = useState<(typeof RATES)[number]>('usual');
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const [offerSession, sending] = useOfferSessionMutation();
  const failure = useCurrentFailure(sending.error, rate, typed, startAt);
  const guard = useLeaveGuard(
    typed !== '',
    {rate, typed},
    {
      restore(edits) {
        setRate(edits.rate);
        setTyped(edits.typed);
      },
    },
  );

  const {currency} = listing;
  const usual = {price: format.price(listing)};
  const priceMinor = {
    usual: listing.priceMinor,
    lower: readSessionPrice(typed, currency, listing.priceMinor),
    free: 0,
  }[rate];

  async function send() {
    setTried(true);
    if (startAt && typeof priceMinor === 'number') {
      const offer = {planId, patientId, startAt, priceMinor, currency};
      if (!(await offerSession(offer)).error) {
        showSuccess(t('offer.sent'));
        guard.leave();
      }
    }
  }

  return (
    <Screen
      title={t('offer.action')}
      footer={
        <>
          {failure && <Banner tone="danger" text={describeFailure(failure)} />}
          {tried && typeof priceMinor !== 'number' && (
            <Banner tone="danger" text={t('plans.form.checkPrice')} />
          )}
          <Button
            label={
              startAt
                ? t('offer.send', format.moment(startAt, 'medium'))
                : t('directory.book.choose')
            }
            busy={sending.isLoading}
            disabled={!startAt || !online}
            onPress={() => run(send)}
          />
        </>
      }>
      {name ? <Text variant="title">{t('plans.form.for', {name})}</Text> : null}
      <Field
        label={t('offer.price')}
        hint={t(`offer.rates.${rate}Text`, usual)}>
        <Segments
          label={t('offer.price')}
          options={RATES.map(value => ({
            value,
            label: t(`offer.rates.${value}`),
          }))}
          value={rate}
          onChange={setRate}
        />
      </Field>
      {rate === 'lower' && (
        <PriceField
          label={t('offer.lowerPrice', {currency})}
          currency={currency}
          ceiling={{
            minor: listing.priceMinor,
            error: t('plans.form.aboveListed', usual),
          }}
          value={typed}
          onChange={setTyped}
          invalid={tried}
        />
      )}
      <SlotCalendar
        slots={slots}
        now={calendar.now}
        value={startAt}
        onChange={choose}
        whenFull={
          <Button
            variant="outline"
            label={t('availability.openHours')}
            onPress={() => navigation.navigate('Availability')}
          />
        }
      />
      {startAt !== undefined && (
        <Banner
          text={t(
            'offer.keptUntil',
            format.moment(offerExpiry(startAt, calendar.now)),
          )}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}

export function OfferSessionScreen(screen: OfferSessionProps) {
  const {t} = useTranslation();

  return (
    <WithCalendar title={t('offer.action')}>
      {own => <OfferForm {...screen} {...own} />}
    </WithCalendar>
  );
}
