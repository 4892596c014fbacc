import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  addMonths,
  busiestFirst,
} from '../../../../domain/payments/earnings/ledger';
import {
  withheldIn,
  withheldSharesIn,
} from '../../../../domain/payments/earnings/withheld';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {ListScreen} from '../../../components/ListScreen';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useEarningsQuery, usePayoutsQuery} from '../../../store/payments';
import {useThisMonth} from '../../../hooks/useMonthEarnings';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {usePaging} from '../../../hooks/usePaging';
import {EarningsChart} from './EarningsChart';
import {ExportEarnings} from './ExportEarnings';
import {MonthSummary} from './MonthSummary';
import {PayoutAccountRow, PayoutAccountWarning} from './PayoutAccountRow';
import {TransferRow} from './TransferRow';
import {useWithheld} from './useWithheld';
import {WithheldShares} from './WithheldShares';

const CHART_MONTHS = 6;
/** Thirty bookable days can reach from January into March. */
const MONTHS_AHEAD = 2;

export function EarningsScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const [offset, setOffset] = useState(0);
  const month = addMonths(useThisMonth(), offset);
  const from = addMonths(month, 1 - CHART_MONTHS);
  const months = Array.from({length: CHART_MONTHS}, (_, index) =>
    addMonths(from, index),
  );
  const query = useEarningsQuery({from, to: month});
  const {now, query: withheld} = useWithheld();
  const shares = withheldSharesIn(withheld.data ?? [], now);
  // A month's figures are true only beside what is withheld, so they load and fail as one.
  const figures = withheld.data && query.currentData;
  const awaited = withheld.data ? query : withheld;
  const {count, pageOf} = usePaging({first: 6});
  const payouts = usePayoutsQuery(count);
  const {items, more} = pageOf(payouts);

  return (
    <ListScreen
      title={t('earnings.title')}
      onRefresh={awaited.refetch}
      items={items}
      renderRow={payout => <TransferRow payout={payout} />}
      {...more}>
      <PayoutAccountWarning />
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('earnings.earlier')}
          onPress={() => setOffset(offset - 1)}
        />
        <Column grow>
          <Text variant="heading" role="heading" aria-level={2} centered>
            {capitalize(format.date(`${month}-01`, 'monthAndYear'))}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('earnings.later')}
          disabled={offset === MONTHS_AHEAD}
          onPress={() => setOffset(offset + 1)}
        />
      </Row>
      <Loaded query={{...awaited, data: figures, currentData: figures}}>
        {earnings => {
          const shown = busiestFirst(
            earnings.filter(row => row.month === month),
          );
          const charted = new Set(
            earnings.filter(row => row.netMinor > 0).map(row => row.currency),
          );
          return (
            <>
              {shown.map(row => (
                <MonthSummary
                  key={row.currency}
                  earnings={row}
                  withheldMinor={withheldIn(row, shares)}
                />
              ))}
              {shown.length === 0 && (
                <Card>
                  <EmptyState
                    icon={Wallet}
                    title={t('earnings.none')}
                    text={t('earnings.noneText')}
                  />
                </Card>
              )}
              {shares.length > 0 && (
                <WithheldShares shares={shares} now={now} />
              )}
              <ExportEarnings month={month} />
              {[...charted].map(currency => (
                <EarningsChart
                  key={currency}
                  months={months}
                  currency={currency}
                  earnings={earnings}
                />
              ))}
            </>
          );
        }}
      </Loaded>
      <PayoutAccountRow />
      {(figures || items.length > 0) && (
        <Loaded query={payouts} empty={null} skeletonRows={1}>
          {() => <Section title={t('earnings.transfers')} />}
        </Loaded>
      )}
    </ListScreen>
  );
}
