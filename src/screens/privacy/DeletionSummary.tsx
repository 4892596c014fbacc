import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {FREE_CANCELLATION_HOURS} from '../../../domain/booking/cancellation';
import {
  forfeitedIn,
  type AccountClosureTerms,
} from '../../../domain/privacy/accountClosure';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Fact} from '../../components/Fact';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useSide} from '../../hooks/useUser';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useOpenPlans} from '../../hooks/useOpenPlans';
import {useSavedCard} from '../payments/useSavedCard';
import {IconList} from './IconList';

/** What closing does to sessions, money and records. */
export function DeletionSummary({terms}: {terms: AccountClosureTerms}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const side = useSide();
  const {plans} = useOpenPlans(now);
  const {card} = useSavedCard();
  const {sessions, owed, needsPayoutAccount, purgeAt} = terms;

  return (
    <>
      <Text>
        {t(`privacy.delete.${side}.intro`, {
          date: format.date(purgeAt, 'withYear'),
        })}
      </Text>
      <Section title={t('privacy.delete.sessions')}>
        <Text variant="small" color="muted">
          {t(
            sessions.length > 0
              ? `privacy.delete.${side}.cancelled`
              : 'privacy.delete.noSessions',
          )}
        </Text>
        {sessions.map(
          ({id, startAt, withName, priceMinor, currency, refunded}) => (
            <ListRow
              key={id}
              icon={CalendarX}
              title={format.dayAndTime(startAt, now)}
              subtitle={`${withName}\n${format.price({priceMinor, currency})}`}
              trailing={
                priceMinor > 0 && (
                  <Tag
                    tone={refunded ? 'success' : 'warning'}
                    label={t(
                      `privacy.delete.${refunded ? 'refunded' : 'notRefunded'}`,
                    )}
                  />
                )
              }
            />
          ),
        )}
        <ForfeitWarning terms={terms} />
        {plans.length > 0 && (
          <Banner
            tone="warning"
            text={t('privacy.delete.plansEnd', {count: plans.length})}
          />
        )}
      </Section>
      {card && (
        <Banner
          icon={CreditCard}
          text={t('savedCard.closing', {card: card.name})}
        />
      )}
      {owed.length > 0 && (
        <Section title={t('privacy.delete.money')}>
          <Card>
            {owed.map(({amountMinor, currency}) => (
              <Fact
                key={currency}
                label={t('privacy.delete.owed')}
                value={format.money(amountMinor, currency)}
              />
            ))}
            <Text variant="small">{t('privacy.delete.stillPaid')}</Text>
          </Card>
          {needsPayoutAccount && (
            <Banner tone="warning" text={t('refusals.payoutAccountNeeded')} />
          )}
        </Section>
      )}
      <IconList
        title={t('privacy.delete.records')}
        points={[
          [Eraser, t(`privacy.delete.${side}.erased`)],
          [MessageCircle, t(`privacy.delete.${side}.shared`)],
          [Inbox, t('privacy.delete.cases')],
          [Archive, t(`privacy.delete.${side}.kept`)],
        ]}
      />
    </>
  );
}

export function ForfeitWarning({terms}: {terms: AccountClosureTerms}) {
  const {t} = useTranslation();
  const count = forfeitedIn(terms).length;

  return (
    count > 0 && (
      <Banner
        tone="warning"
        text={t('privacy.delete.forfeit', {
          count,
          hours: FREE_CANCELLATION_HOURS,
        })}
      />
    )
  );
}
