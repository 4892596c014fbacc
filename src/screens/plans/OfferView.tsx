import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CarePlan} from '../../../domain/plans/plan';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {useSide} from '../../hooks/useUser';
import {TherapistLink} from '../booking/TherapistLink';
import {OfferCard} from './OfferCard';

/** An offer's own page, which also tells what became of it. */
export function OfferView({offer, now}: {offer: CarePlan; now: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const side = useSide();
  const {status, endedBy, hours, therapistId} = offer;
  const bookingId = hours[0]?.session?.bookingId;

  return (
    <Screen title={t('offer.title')}>
      {bookingId ? (
        <Banner
          tone="success"
          text={t('offer.ended.accepted')}
          action={{
            label: t('call.ended.seeSession'),
            onPress: () => navigation.navigate('SessionDetail', {bookingId}),
          }}
        />
      ) : (
        status !== 'proposed' && (
          <Banner
            tone="neutral"
            text={t(`offer.ended.${endedBy ?? 'expired'}`)}
          />
        )
      )}
      <OfferCard offer={offer} now={now} />
      {side === 'patient' && <TherapistLink therapistId={therapistId} />}
    </Screen>
  );
}
