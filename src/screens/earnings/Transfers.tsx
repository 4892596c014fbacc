import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Payout} from '../../../domain/earnings/payout';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {ShowMore} from '../../components/ShowMore';
import {Tag} from '../../components/Tag';
import type {Tone} from '../../context/ThemeContext';
import {usePayoutsQuery} from '../../store/earnings';
import {useFormat} from '../../utils/useFormat';

const PAGE = 6;
const TONES: Record<Payout['status'], Tone> = {
  pending: 'warning',
  paid: 'success',
  bounced: 'danger',
};

export function Transfers() {
  const {t} = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(PAGE);
  const payouts = usePayoutsQuery(count + 1);

  return (
    <Loaded query={payouts} empty={null} skeletonRows={1}>
      {transfers => (
        <Section title={t('earnings.transfers')}>
          {transfers
            .slice(0, count)
            .map(({id, amountMinor, currency, createdAt, status}) => (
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
          {transfers.length > count && (
            <ShowMore onPress={() => setCount(count + PAGE)} />
          )}
        </Section>
      )}
    </Loaded>
  );
}
