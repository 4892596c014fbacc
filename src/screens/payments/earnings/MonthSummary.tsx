import {useTranslation} from 'react-i18next';
import type {MonthEarnings} from '../../../../domain/payments/earnings/ledger';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormat} from '../../../hooks/useFormat';
import {NetBreakdown} from './NetBreakdown';

const SHARES = [
  ['paid', 'paidOutMinor'],
  ['owed', 'owedMinor'],
  ['upcoming', 'upcomingMinor'],
] as const;

export function MonthSummary({earnings}: {earnings: MonthEarnings}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const {currency, sessions} = earnings;
  const money = (minor: number) => format.money(minor, currency);

  return (
    <Column gap={12}>
      <Card style={{backgroundColor: colors.bar}}>
        <Column gap={2}>
          <Text variant="small" color="onBar">
            {`${t('earnings.net')} · ${t('earnings.sessions', {count: sessions})}`}
          </Text>
          <Text variant="title" color="onBar">
            {money(earnings.netMinor)}
          </Text>
        </Column>
        <Column gap={4}>
          {SHARES.map(([share, figure]) => (
            <Row key={share} accessible spread wrap gap={0}>
              <Text variant="small" color="onBar">
                {t(
                  `earnings.shares.${earnings[figure] < 0 ? 'overpaid' : share}`,
                )}
              </Text>
              <Text variant="label" color="onBar">
                {money(Math.abs(earnings[figure]))}
              </Text>
            </Row>
          ))}
        </Column>
      </Card>
      <Card>
        <NetBreakdown figures={earnings} currency={currency} />
      </Card>
    </Column>
  );
}
