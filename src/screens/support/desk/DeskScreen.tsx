import {useIsFocused, useNavigation} from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE} from '../../../../domain/core/time';
import {
  CASE_LISTS,
  type CaseListName,
} from '../../../../domain/support/desk/calls';
import {EmptyState} from '../../../components/EmptyState';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import {Segments} from '../../../components/Segments';
import {WithWidth} from '../../../components/SplitView';
import {useNow} from '../../../hooks/useNow';
import {useOnline} from '../../../hooks/useOnline';
import {useDeskCasesInfiniteQuery} from '../../../store/support/desk';
import {CaseListRow} from './CaseListRow';
import {CasePane, NoCasePane} from './CasePane';
import {QueueHeader} from './QueueHeader';
import {StaleBanner} from './StaleBanner';

function Queue({isWide}: {isWide: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const online = useOnline();
  const [list, setList] = useState<CaseListName>('open');
  const [shownId, setShownId] = useState<string>();
  const query = useDeskCasesInfiniteQuery(list, {
    pollingInterval: useIsFocused() ? MINUTE / 2 : 0,
  });
  const rows = query.currentData?.pages.flatMap(page => page.rows);
  const pane = shownId ? (
    <CasePane key={shownId} caseId={shownId} list={list} rows={rows} />
  ) : (
    <NoCasePane />
  );

  return (
    <ListScreen
      hero={<QueueHeader totals={query.data?.pages[0]?.totals} now={now} />}
      beside={isWide && pane}
      onRefresh={query.refetch}
      items={rows ?? []}
      renderRow={row => (
        <CaseListRow
          row={row}
          now={now}
          selected={isWide && row.id === shownId}
          onPress={() =>
            isWide
              ? setShownId(row.id)
              : navigation.navigate('DeskCase', {caseId: row.id})
          }
        />
      )}
      onMore={query.hasNextPage && online ? query.fetchNextPage : undefined}
      loadingMore={query.isFetchingNextPage || (query.hasNextPage && !online)}>
      <Segments
        label={t('desk.title')}
        options={CASE_LISTS.map(value => ({
          value,
          label: t(`desk.lists.${value}`),
        }))}
        value={list}
        onChange={setList}
      />
      <StaleBanner query={query} />
      <Loaded
        query={{...query, data: rows, currentData: rows}}
        empty={
          <EmptyState
            icon={Inbox}
            title={t(`desk.empty.${list}.title`)}
            text={t(`desk.empty.${list}.text`)}
          />
        }
      />
    </ListScreen>
  );
}

/** Support's queue. On a wide window, the chosen case stands beside it. */
export const DeskScreen = () => (
  <WithWidth>{isWide => <Queue isWide={isWide} />}</WithWidth>
);
