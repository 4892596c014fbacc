import {useTranslation} from 'react-i18next';
import {
  testMoneyOf,
  type MonthEarnings,
} from '../../../../domain/payments/earnings/ledger';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormat} from '../../../hooks/useFormat';
import {NetBreakdown} from './NetBreakdown';

interface MonthSummaryProps {
  earnings: MonthEarnings;
  /** The part of what is owed that no transfer may carry yet. */
  withheldMinor: number;
}

export function MonthSummary({earnings, withheldMinor}: MonthSummaryProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const {currency, sessions} = earnings;
  const money = (minor: number) => format.money(minor, currency);
  const shares = (
    [
      ['paid', earnings.paidOutMinor],
      ['owed', earnings.owedMinor - withheldMinor],
      ['withheld', withheldMinor],
      ['upcoming', earnings.upcomingMinor],
      ['test', testMoneyOf(earnings)],
    ] as const
  ).filter(
    ([share, minor]) => minor > 0 || !['withheld', 'test'].includes(share),
  );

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
          {shares.map(([share, minor]) => (
            <Row key={share} accessible spread wrap gap={0}>
              <Text variant="small" color="onBar">
                {t(`earnings.shares.${minor < 0 ? 'overpaid' : share}`)}
              </Text>
              <Text variant="label" color="onBar">
                {money(Math.abs(minor))}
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
