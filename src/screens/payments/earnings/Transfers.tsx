import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import {useTranslation} from 'react-i18next';
import type {Payout} from '../../../../domain/payments/earnings/payout';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {ShowMore} from '../../../components/ShowMore';
import {Tag} from '../../../components/Tag';
import type {Tone} from '../../../context/ThemeContext';
import {usePayoutsQuery} from '../../../store/payments';
import {useFormat} from '../../../hooks/useFormat';
import {usePaging} from '../../../hooks/usePaging';

const TONES: Record<Payout['status'], Tone> = {
  pending: 'warning',
  paid: 'success',
  bounced: 'danger',
};

export function Transfers() {
  const {t} = useTranslation();
  const format = useFormat();
  const {count, pageOf} = usePaging({first: 6});
  const payouts = usePayoutsQuery(count);
  const {items, more} = pageOf(payouts);

  return (
    <Loaded query={payouts} empty={null} skeletonRows={1}>
      {() => (
        <Section title={t('earnings.transfers')}>
          {items.map(({id, amountMinor, currency, createdAt, status}) => (
            <ListRow
              key={id}
              icon={ArrowDownToLine}
              title={format.money(amountMinor, currency)}
              subtitle={`${format.date(createdAt, 'withYear')}\n${id}`}
              trailing={
                <Tag
                  tone={TONES[status]}
                  label={t(`earnings.transferStates.${status}`)}
                />
              }
            />
          ))}
          <ShowMore {...more} />
        </Section>
      )}
    </Loaded>
  );
}
