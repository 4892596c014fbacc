import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import type {MonthEarnings} from '../../../../domain/payments/earnings/ledger';
import {formatAmount, type Currency} from '../../../../domain/core/money';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {useChartTheme} from '../../../hooks/useChartTheme';
import {useFormat} from '../../../hooks/useFormat';

const HEIGHT = 180;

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
  const chartTheme = useChartTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const bars = months.map(month => ({
    name: format.date(`${month}-01`, 'shortMonth'),
    net:
      earnings.find(row => row.month === month && row.currency === currency)
        ?.netMinor ?? 0,
  }));

  return (
    <Section title={t('earnings.chart')} aside={currency}>
      <Card style={styles.card}>
        <View
          style={styles.frame}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <BarChart
              data={bars}
              xKey="name"
              yKey="net"
              width={width}
              height={HEIGHT}
              yTickCount={3}
              legend={false}
              labelStrategy="show"
              formatYLabel={minor =>
                formatAmount(minor, currency, format.language)
              }
              accessibilityLabel={bars
                .map(({name, net}) => `${name}: ${format.money(net, currency)}`)
                .join('; ')}
              theme={chartTheme}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({card: {padding: 4}, frame: {height: HEIGHT}});
