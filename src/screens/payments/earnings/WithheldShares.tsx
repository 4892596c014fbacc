import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {totalsByCurrency} from '../../../../domain/payments/earnings/ledger';
import type {WithheldShare} from '../../../../domain/payments/earnings/withheld';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Layout';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../hooks/useFormat';
import {useWhenDue} from './useWhenDue';

const FIRST_SHOWN = 3;

const TONES = {case: 'warning', recent: 'info'} as const;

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
  const totals = totalsByCurrency(shares).map(({currency, amountMinor}) =>
    format.money(amountMinor, currency),
  );

  return (
    <Section title={t('earnings.shares.withheld')} aside={totals.join(' · ')}>
      <Text variant="small" color="muted">
        {t('earnings.withheld.why')}
      </Text>
      <RowGroup>
        {shown.map(({payment, reason, amountMinor}) => (
          <Touchable
            key={payment.id}
            style={styles.row}
            onPress={() =>
              navigation.navigate('SessionDetail', {
                bookingId: payment.bookingId,
              })
            }>
            <Row spread wrap gap={4}>
              <Text variant="strong">
                {format.money(amountMinor, payment.currency)}
              </Text>
              <Tag
                tone={TONES[reason]}
                label={t(`earnings.shares.${reason}`)}
              />
            </Row>
            <Text variant="small" color="muted">
              {t(
                'earnings.withheld.session',
                format.moment(payment.startAt, 'short'),
              )}
            </Text>
            <Text variant="small">{whenDue(payment, reason)}</Text>
          </Touchable>
        ))}
      </RowGroup>
      {shown.length < shares.length && (
        <Button
          variant="text"
          label={t('earnings.withheld.showAll', {total: shares.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({row: {gap: 2, paddingVertical: 12}});
