import {useTranslation} from 'react-i18next';
import type {MonthEarnings} from '../../../domain/earnings/ledger';
import {Card} from '../../components/Card';
import {Fact} from '../../components/Fact';
import {Column} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useTheme} from '../../context/ThemeContext';
import {useFormat} from '../../utils/useFormat';
import {NetBreakdown} from './NetBreakdown';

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
      </Card>
      <Card>
        <NetBreakdown figures={earnings} currency={currency} />
        <Fact
          label={t('earnings.shares.paid')}
          value={money(earnings.paidOutMinor)}
        />
        <Fact
          label={t('earnings.shares.owed')}
          value={money(earnings.owedMinor)}
        />
        <Fact
          label={t('earnings.shares.upcoming')}
          value={money(earnings.upcomingMinor)}
        />
      </Card>
    </Column>
  );
}
