import {skipToken} from '@reduxjs/toolkit/query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import {REQUIRED_CONSENTS} from '../../../../domain/account/consent';
import {isFree} from '../../../../domain/booking/booking';
import {freeCancellationUntil} from '../../../../domain/booking/cancellation';
import {isOffer} from '../../../../domain/plans/plan';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {
  ConsentChoices,
  useConsentForm,
} from '../../../components/ConsentChoices';
import {ConversionNote} from '../../../components/ConversionNote';
import {EmptyState} from '../../../components/EmptyState';
import {Estimate} from '../../../components/Estimate';
import {Fact} from '../../../components/Fact';
import {IconLine} from '../../../components/IconLine';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useListingQuery} from '../../../store/directory';
import {usePlanQuery} from '../../../store/plans';
import {useOnline} from '../../../hooks/useOnline';
import type {ScreenProps} from '../../../types/routes';
import {useTheme} from '../../../context/ThemeContext';
import {showFailure} from '../../../utils/toast';
import {textVariantOf} from '../../../utils/textVariant';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {CancellationTerms} from '../CancellationTerms';
import {CardChoices} from './CardChoices';
import {CheckoutActions} from './CheckoutActions';
import {Confirmation} from './Confirmation';
import {SlotSummary} from './SlotSummary';
import {useCheckout} from './useCheckout';

export function CheckoutScreen({
  navigation,
  route: {params: slot},
}: ScreenProps<'Checkout'>) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const format = useFormat();
  const online = useOnline();
  const listing = useListingQuery(slot.therapistId);
  const plan = usePlanQuery(slot.planId ?? skipToken).currentData;
  const consents = useConsentForm(REQUIRED_CONSENTS);
  const [consenting, startConsenting] = useTransition();
  const consented = consents.missing.length === 0;
  const checkout = useCheckout(slot, online && consented);
  const {hold, step, refusal} = checkout;
  const now = useNow();
  const asked = slot.planId ? plan : listing.data;
  const price =
    hold ?? (asked && slot.firstMeeting ? {...asked, priceMinor: 0} : asked);
  const session = {startAt: slot.startAt, priceMinor: price?.priceMinor};
  const terms = <CancellationTerms terms={session} now={now} />;
  const isRefundable = now < freeCancellationUntil(session);
  // With large text, a second banner would push the button off a small screen.
  const warnsInFooter = !isRefundable && online && !(refusal && isLargeText);

  if (hold && step === 'confirmed') {
    return (
      <Confirmation
        hold={hold}
        therapistName={listing.data?.name}
        terms={
          checkout.session && (
            <CancellationTerms terms={checkout.session} now={now} />
          )
        }
      />
    );
  }
  if (step === 'otherTherapist') {
    return (
      <Screen title={t('booking.title')}>
        <EmptyState
          icon={UserRoundX}
          tone="neutral"
          title={t('directory.profile.gone')}
          text={t('booking.notBooked')}>
          <Button
            label={t('messages.closed.findAnother')}
            onPress={() => navigation.popTo('Browse')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('booking.title')}
      footer={
        <>
          {!online && step !== 'confirming' && (
            <Banner
              tone="neutral"
              icon={WifiOff}
              text={t('booking.offline', textVariantOf(session))}
            />
          )}
          {consented || step === 'confirming' ? (
            <CheckoutActions
              checkout={checkout}
              warning={warnsInFooter && terms}
            />
          ) : (
            <Button
              label={t('common.continue')}
              busy={consenting}
              disabled={!online || !consents.complete}
              onPress={() =>
                startConsenting(() => consents.submit().catch(showFailure))
              }
            />
          )}
        </>
      }>
      <Loaded query={listing} skeletonRows={2}>
        {therapist => (
          <Card>
            <SlotSummary therapist={therapist} slot={slot} />
            {price && (
              <Fact
                total
                label={t(
                  plan && !isOffer(plan)
                    ? 'booking.planPrice'
                    : 'booking.total',
                )}
                value={format.price(price)}>
                <Estimate of={price} />
              </Fact>
            )}
            {price && <ConversionNote price={price} />}
          </Card>
        )}
      </Loaded>
      {consented ? (
        <>
          {!warnsInFooter && terms}
          {!isFree(session) && (
            <IconLine icon={CalendarX} variant="small" color="muted">
              {`${t(`booking.cost.${isRefundable ? 'lateOrMissed' : 'missed'}`)} ${t('booking.cost.refunded')}`}
            </IconLine>
          )}
          {hold &&
            !isFree(hold) &&
            ['pay', 'otherCard', 'confirming'].includes(step) && (
              <CardChoices
                cards={checkout.cards}
                disabled={checkout.busy || step === 'confirming'}
              />
            )}
          <IconLine icon={Lock} variant="small" color="muted">
            {t('booking.cardSafe', textVariantOf(session))}
          </IconLine>
        </>
      ) : (
        <Section title={t('booking.consents')}>
          {hold?.attempted && refusal === 'consentMissing' && (
            <Banner
              tone="warning"
              text={t('payments.attempt.consentWithdrawn')}
            />
          )}
          <Loaded
            query={consents.query}
            skeletonRows={2}
            empty={<ConsentChoices form={consents} />}>
            {() => <ConsentChoices form={consents} />}
          </Loaded>
        </Section>
      )}
    </Screen>
  );
}
