import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {hasCrisisLinesOnly} from '../../../../domain/core/places';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {ListScreen} from '../../../components/ListScreen';
import {TextField} from '../../../components/TextField';
import {describeFailure} from '../../../utils/toast';
import {useCountryOptions} from '../../../hooks/useCountryOptions';
import {useNow} from '../../../hooks/useNow';
import {TherapistCard} from '../therapist/TherapistCard';
import {useFreshNextSlots} from '../therapist/useFreshNextSlots';
import {FilterChip} from './FilterChip';
import {useBrowse} from './useBrowse';
import {useTherapistOptions} from './useTherapistOptions';

export function BrowseScreen() {
  const {t} = useTranslation();
  const {specialties, languages, genders, approaches, budgets} =
    useTherapistOptions();
  const countries = useCountryOptions().known.filter(
    ({value}) => !hasCrisisLinesOnly(value),
  );
  const {query, therapists, search, filters, isFiltered, filter, clear} =
    useBrowse();
  const now = useNow();
  useFreshNextSlots(therapists, now, query.refetch);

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
  const failure = query.isError && therapists.length > 0 && (
    <Banner
      tone="warning"
      text={describeFailure(query.error)}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  );
  const canAsk = query.hasNextPage && !query.isFetching && !query.isError;

  return (
    <ListScreen
      title={t('directory.browse.title')}
      onRefresh={query.refetch}
      items={therapists}
      renderRow={therapist => <TherapistCard now={now} {...therapist} />}
      onMore={canAsk ? query.fetchNextPage : undefined}
      loadingMore={query.isFetchingNextPage}
      end={failure}>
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
        <FilterChip
          title={t('directory.browse.country')}
          options={countries}
          value={filters.country}
          onChange={country => filter({country})}
        />
        <FilterChip
          title={t('directory.browse.gender')}
          options={genders}
          value={filters.gender}
          onChange={gender => filter({gender})}
        />
        <FilterChip
          title={t('directory.browse.approach')}
          options={approaches}
          value={filters.approach}
          onChange={approach => filter({approach})}
        />
        <Chip
          label={t('directory.browse.freeThisWeek')}
          selected={filters.freeThisWeek}
          onPress={() => filter({freeThisWeek: !filters.freeThisWeek})}
        />
      </Row>
      <Loaded query={{...query, data: query.currentData}}>
        {() => therapists.length === 0 && noOne}
      </Loaded>
    </ListScreen>
  );
}
