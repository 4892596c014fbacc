import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchKeysOf} from '../../../../domain/messages/thread';
import {Banner} from '../../../components/Banner';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Segments} from '../../../components/Segments';
import {TextField} from '../../../components/TextField';
import {useNow} from '../../../hooks/useNow';
import {ProfileQueue} from './ProfileQueue';
import {ReportQueue, useOpenReports} from './ReportQueue';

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
  const reports = useOpenReports();
  const count = reports.data?.length ?? 0;
  const show = (next: Tab) => setView({tab: next, search: ''});

  return (
    <Screen onRefresh={reports.refetch}>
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
          <ReportQueue now={now} />
        ) : (
          <ProfileQueue
            tab={list === 'search' ? 'waiting' : list}
            keys={keys}
            now={now}
          />
        )}
      </Section>
    </Screen>
  );
}
