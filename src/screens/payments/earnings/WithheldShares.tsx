import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  totalsOf,
  type WithheldShare,
} from '../../../../domain/payments/earnings/withheld';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useWhenDue} from './useWhenDue';

const FIRST_SHOWN = 3;

const LOOKS = {
  case: {icon: LifeBuoy, tone: 'warning'},
  recent: {icon: Clock, tone: 'info'},
} as const;

interface WithheldSharesProps {
  shares: WithheldShare[];
  now: number;
}

/** What is earned and cannot be transferred yet, whatever its month. */
export function WithheldShares({shares, now}: WithheldSharesProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const whenDue = useWhenDue(now);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? shares : shares.slice(0, FIRST_SHOWN);
  const totals = totalsOf(shares).map(([currency, minor]) =>
    format.money(minor, currency),
  );

  return (
    <Section title={t('earnings.shares.withheld')} aside={totals.join(' · ')}>
      <Text variant="small" color="muted">
        {t('earnings.withheld.why')}
      </Text>
      <RowGroup>
        {shown.map(({payment, reason, amountMinor}) => (
          <ListRow
            key={payment.id}
            {...LOOKS[reason]}
            title={`${format.money(amountMinor, payment.currency)} · ${t(`earnings.shares.${reason}`)}`}
            subtitle={`${t('earnings.withheld.session', format.moment(payment.startAt))}\n${whenDue(payment, reason)}`}
            onPress={() =>
              navigation.navigate('SessionDetail', {
                bookingId: payment.bookingId,
              })
            }
          />
        ))}
      </RowGroup>
      {shown.length < shares.length && (
        <Button
          variant="outline"
          label={t('earnings.withheld.showAll', {total: shares.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
