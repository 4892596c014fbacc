import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE} from '../../../../domain/core/time';
import {searchKeysOf} from '../../../../domain/core/search';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {Segments} from '../../../components/Segments';
import {TextField} from '../../../components/TextField';
import {useNow} from '../../../hooks/useNow';
import {usePaging} from '../../../hooks/usePaging';
import {useProfilesQuery, useReportsQuery} from '../../../store/verification';
import {QueueRow} from './QueueRow';
import {ReportRow} from './ReportRow';

const TABS = ['waiting', 'reported', 'approved', 'suspended'] as const;
type Tab = (typeof TABS)[number];

export function QueueScreen() {
  const {t} = useTranslation();
  const now = useNow();
  const [{tab, search}, setView] = useState({
    tab: 'waiting' as Tab,
    search: '',
  });
  const keys = searchKeysOf(search);
  const list = keys.length > 0 ? 'search' : tab;
  // Asked for and not listened to, because a stored report names its author.
  const reports = useReportsQuery(
    {},
    {
      skip: !useIsFocused(),
      refetchOnMountOrArgChange: true,
      pollingInterval: MINUTE,
    },
  );
  const count = reports.data?.length ?? 0;
  const paging = usePaging({listName: `${tab}/${keys.join()}`});
  const asked = useProfilesQuery(
    list === 'reported'
      ? skipToken
      : {tab: list === 'search' ? 'waiting' : list, keys, count: paging.count},
  );
  // Only a longer page of the same list may show the last one while it loads.
  const profiles = {
    ...asked,
    data: paging.isFirstPage ? asked.currentData : asked.data,
  };
  const {items, more} = paging.pageOf(profiles);

  function show(next: Tab) {
    setView({tab: next, search: ''});
    if (next === 'reported') {
      reports.refetch();
    }
  }

  return (
    <ListScreen
      onRefresh={reports.refetch}
      items={[...(list === 'reported' ? (reports.data ?? []) : items)]}
      renderRow={item =>
        'reason' in item ? (
          <ReportRow report={item} now={now} />
        ) : (
          <QueueRow profile={item} list={list} now={now} />
        )
      }
      {...more}>
      <Section
        title={t('review.queue')}
        aside={
          list === 'waiting' || list === 'reported'
            ? t('review.oldestFirst')
            : undefined
        }>
        <TextField
          icon={Search}
          placeholder={t('review.search')}
          autoCorrect={false}
          value={search}
          onChangeText={typed => setView({tab, search: typed})}
        />
        <Segments
          label={t('review.queue')}
          options={TABS.map(value => ({
            value,
            label: t(`review.tabs.${value}`),
          }))}
          value={list === 'search' ? undefined : list}
          onChange={show}
        />
        {list === 'waiting' && count > 0 && (
          <Banner
            tone="warning"
            icon={Flag}
            text={t('reports.waiting', {count})}
            action={{label: t('reports.see'), onPress: () => show('reported')}}
          />
        )}
        {list === 'reported' ? (
          <Loaded
            query={reports}
            empty={
              <EmptyState
                icon={Flag}
                title={t('reports.none')}
                text={t('reports.noneText')}
              />
            }
          />
        ) : (
          <Loaded
            query={profiles}
            empty={
              <EmptyState
                icon={Inbox}
                title={t(`review.empty.${list}.title`)}
                text={t(`review.empty.${list}.text`)}
              />
            }
          />
        )}
      </Section>
    </ListScreen>
  );
}
