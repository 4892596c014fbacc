import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../domain/booking/booking';
import {clashOf} from '../../../domain/plans/commitments';
import type {CarePlan} from '../../../domain/plans/plan';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ClashBanner} from '../../components/ClashBanner';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Estimate} from '../../components/Estimate';
import {IconLine} from '../../components/IconLine';
import {Column} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useCommitments} from '../../hooks/useCommitments';
import {capitalize, useFormat} from '../../hooks/useFormat';
import {useSide} from '../../hooks/useUser';
import {useEndPlanMutation} from '../../store/plans';
import {textVariantOf} from '../../utils/textVariant';

interface OfferProps {
  offer: CarePlan;
  now: number;
}

function OfferActions({offer, now}: OfferProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const side = useSide();
  const [end, {isLoading, error}] = useEndPlanMutation();
  const [ending, setEnding] = useState(false);
  const {id: planId, therapistId, firstAt: startAt} = offer;
  const clash = clashOf(useCommitments(now), {startAt});

  return (
    <>
      <Text variant="small" color="muted">
        {t('offer.keptUntil', format.moment(offer.expiresAt))}
      </Text>
      {clash && <ClashBanner clash={clash} />}
      {side === 'patient' && (
        <Button
          label={t('offer.accept', textVariantOf(offer))}
          disabled={!!clash}
          onPress={() =>
            navigation.navigate('Checkout', {therapistId, startAt, planId})
          }
        />
      )}
      <Button
        variant={side === 'patient' ? 'text' : 'outline'}
        label={t(`offer.end.${side}.action`)}
        onPress={() => setEnding(true)}
      />
      <ConfirmSheet
        visible={ending}
        title={t(`offer.end.${side}.question`)}
        text={t('offer.end.text', otherParty(offer, offer[`${side}Id`]))}
        failure={error}
        confirm={{
          label: t(`offer.end.${side}.confirm`),
          busy: isLoading,
          onPress: async () => (await end({planId})).error || setEnding(false),
        }}
        closeLabel={t('offer.end.keep')}
        onClose={() => setEnding(false)}
      />
    </>
  );
}

/** One offered session, with what each side can do while it waits for an answer. */
export function OfferCard({offer, now}: OfferProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const side = useSide();
  const {firstAt: startAt, status} = offer;

  return (
    <Card>
      <IconLine icon={CalendarPlus} variant="label">
        {t(`offer.from.${side}`, otherParty(offer, offer[`${side}Id`]))}
      </IconLine>
      <Column gap={2}>
        <Text variant="heading">
          {capitalize(format.date(startAt, 'long'))}
        </Text>
        <Text>{`${format.sessionTime({startAt})} · ${format.zone}`}</Text>
        <Text variant="strong" color="primary">
          {format.price(offer)}
        </Text>
        <Estimate of={offer} />
      </Column>
      {status === 'proposed' && <OfferActions offer={offer} now={now} />}
    </Card>
  );
}
