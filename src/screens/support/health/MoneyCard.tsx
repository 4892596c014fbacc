import {useTranslation} from 'react-i18next';
import {
  leftToOperatorOf,
  sharesOf,
  type Money,
} from '../../../../domain/support/health/weeks';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';

export function MoneyCard({money}: {money: Money}) {
  const {t} = useTranslation();
  const format = useFormat();
  const amount = (minor: number) =>
    `${minor < 0 ? '−' : ''}${format.money(Math.abs(minor), money.currency)}`;

  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong">
          {money.currency} ·{' '}
          {t('weeks.money.payments', {count: money.payments})}
        </Text>
        {money.isTest && <Tag label={t('weeks.money.test')} tone="warning" />}
      </Row>
      <Fact label={t('weeks.money.charged')} value={amount(money.grossMinor)} />
      <Fact
        label={t('weeks.money.returned')}
        value={amount(-money.refundsMinor)}
      />
      <Fact label={t('weeks.money.shares')} value={amount(-sharesOf(money))} />
      <Fact
        label={t('weeks.money.covered')}
        value={amount(-money.coveredMinor)}
      />
      <Fact
        total
        label={t('weeks.money.left')}
        value={amount(leftToOperatorOf(money))}
      />
    </Card>
  );
}
