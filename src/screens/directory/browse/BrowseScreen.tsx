import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {ShowMore} from '../../../components/ShowMore';
import {TextField} from '../../../components/TextField';
import {describeFailure} from '../../../utils/toast';
import {TherapistCards} from '../therapist/TherapistCards';
import {FilterChip} from './FilterChip';
import {useBrowse} from './useBrowse';
import {useTherapistOptions} from './useTherapistOptions';

export function BrowseScreen() {
  const {t} = useTranslation();
  const {specialties, languages, budgets} = useTherapistOptions();
  const {query, offers, search, filters, isFiltered, filter, clear} =
    useBrowse();

  const noOne = (
    <EmptyState
      icon={SearchX}
      title={t('directory.browse.none')}
      text={t(isFiltered ? 'directory.browse.widen' : 'directory.comeBack')}>
      <Button
        variant="outline"
        label={t(isFiltered ? 'directory.browse.clear' : 'common.retry')}
        onPress={isFiltered ? clear : query.refetch}
      />
    </EmptyState>
  );
  const results = (
    <>
      <TherapistCards offers={offers} onOutdated={query.refetch} />
      {query.isError && (
        <Banner tone="warning" text={describeFailure(query.error)} />
      )}
      {query.hasNextPage && (
        <ShowMore busy={query.isFetching} onPress={query.fetchNextPage} />
      )}
    </>
  );

  return (
    <Screen title={t('directory.browse.title')} onRefresh={query.refetch}>
      <TextField
        icon={Search}
        placeholder={t('directory.browse.byName')}
        returnKeyType="search"
        autoCorrect={false}
        {...search}
      />
      <Row wrap>
        <FilterChip
          title={t('directory.browse.specialty')}
          options={specialties}
          value={filters.specialty}
          onChange={specialty => filter({specialty})}
        />
        <FilterChip
          title={t('directory.browse.language')}
          options={languages}
          value={filters.language}
          onChange={language => filter({language})}
        />
        <FilterChip
          title={t('directory.browse.budget')}
          options={budgets.slice(0, -1)}
          value={filters.budget}
          onChange={budget => filter({budget})}
        />
        <Chip
          label={t('directory.browse.freeThisWeek')}
          selected={filters.freeThisWeek}
          onPress={() => filter({freeThisWeek: !filters.freeThisWeek})}
        />
      </Row>
      {/* The results of other filters are never shown under these. */}
      <Loaded query={{...query, data: query.currentData}}>
        {() => (offers.length > 0 ? results : noOne)}
      </Loaded>
    </Screen>
  );
}
