import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MonthEarnings} from '../../../../domain/payments/earnings/ledger';
import {formatAmount, type Currency} from '../../../../domain/core/money';
import {Bars} from '../../../components/Bars';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {useFormat} from '../../../hooks/useFormat';

interface EarningsChartProps {
  months: string[];
  currency: Currency;
  earnings: MonthEarnings[];
}

export function EarningsChart({
  months,
  currency,
  earnings,
}: EarningsChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const bars = months.map(month => {
    const value =
      earnings.find(row => row.month === month && row.currency === currency)
        ?.netMinor ?? 0;
    return {
      name: format.date(`${month}-01`, 'shortMonth'),
      value,
      spoken: format.money(value, currency),
    };
  });

  return (
    <Section title={t('earnings.chart')} aside={currency}>
      <Card style={styles.card}>
        <Bars
          bars={bars}
          formatTick={minor => formatAmount(minor, currency, format.language)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({card: {padding: 4}});
