import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../../domain/core/time';
import {WEEKS_A_PAGE} from '../../../../domain/support/health/calls';
import {weekOf, type Week} from '../../../../domain/support/health/weeks';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useWeeksQuery} from '../../../store/support/health';
import {MoneyCard} from './MoneyCard';
import {WeekFigures} from './WeekFigures';

/** The chosen week, and the page of weeks that holds it. */
export function useWeeks(now: number, options: {pollingInterval: number}) {
  const [back, setBack] = useState(0);
  const weeksAgo = (count: number) => addDays(weekOf(now), -7 * count);
  const query = useWeeksQuery(
    {upTo: weeksAgo(back - (back % WEEKS_A_PAGE))},
    options,
  );
  return {
    query,
    week: weeksAgo(back),
    isLatest: back === 0,
    step: (by: number) => setBack(back - by),
  };
}

function Counted({week, page}: {week: string; page: Week[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {totals, countedAt} = page.find(other => other.week === week) ?? {};

  if (!totals || !countedAt) {
    return (
      <Card>
        <EmptyState
          icon={ChartColumn}
          title={t('weeks.uncounted')}
          text={t('weeks.uncountedText')}
        />
      </Card>
    );
  }
  return (
    <>
      <WeekFigures totals={totals} weeks={page.slice(0, WEEKS_A_PAGE)} />
      <Section title={t('weeks.money.title')}>
        <Text variant="small" color="muted">
          {t(
            totals.money.length > 0
              ? 'weeks.money.meaning'
              : 'weeks.money.none',
          )}
        </Text>
        <Columns>
          {totals.money.map(money => (
            <MoneyCard
              key={`${money.currency} ${money.isTest}`}
              money={money}
            />
          ))}
        </Columns>
      </Section>
      <Text variant="caption" color="muted">
        {t('weeks.counted', format.moment(countedAt, 'short'))}
      </Text>
    </>
  );
}

export function Weeks({
  query,
  week,
  isLatest,
  step,
}: ReturnType<typeof useWeeks>) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <Section
      title={t('weeks.title')}
      aside={isLatest ? t('weeks.underWay') : undefined}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('weeks.earlier')}
          disabled={!query.currentData?.some(other => other.week < week)}
          onPress={() => step(-1)}
        />
        <Column grow>
          <Text variant="strong" centered aria-live="polite">
            {format.dateRange(week, addDays(week, 6))}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('weeks.later')}
          disabled={isLatest}
          onPress={() => step(1)}
        />
      </Row>
      <Loaded query={{...query, data: query.currentData}}>
        {page => <Counted week={week} page={page} />}
      </Loaded>
    </Section>
  );
}
