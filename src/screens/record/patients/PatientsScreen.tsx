import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {Column, Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {ListScreen} from '../../../components/ListScreen';
import {Segments} from '../../../components/Segments';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useNow} from '../../../hooks/useNow';
import {PatientRow} from './PatientRow';
import {usePatientSearch} from './usePatientSearch';

export function PatientsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const {query, isSearch, hasArchive, patients, more} = usePatientSearch(
    search,
    archived,
  );

  const noMatch = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('patients.noMatch')}
      text={t('patients.noMatchText')}>
      <Button
        variant="text"
        label={t('patients.clearSearch')}
        onPress={() => setSearch('')}
      />
    </EmptyState>
  );
  const nobody = archived ? (
    <EmptyState
      icon={Archive}
      title={t('patients.archive.none')}
      text={t('patients.archive.noneText')}
    />
  ) : (
    <EmptyState
      icon={Users}
      title={t(hasArchive ? 'patients.archive.allArchived' : 'patients.empty')}
      text={t('patients.emptyText')}>
      <Button
        variant="outline"
        label={t('availability.reviewHours')}
        onPress={() => navigation.navigate('Availability')}
      />
    </EmptyState>
  );

  return (
    <ListScreen
      onRefresh={query.refetch}
      items={patients}
      renderRow={patient => (
        <PatientRow patient={patient} now={now} inSearch={isSearch} />
      )}
      {...more}>
      <Column gap={12}>
        <Row spread wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('patients.title')}
          </Text>
          <Chip
            selected
            role="button"
            icon={UserRoundPlus}
            label={t('invitations.inviteShort')}
            onPress={() => navigation.navigate('Invitations')}
          />
        </Row>
        <TextField
          icon={Search}
          placeholder={t('patients.search')}
          autoCorrect={false}
          enterKeyHint="search"
          value={search}
          onChangeText={setSearch}
        />
        {hasArchive && !isSearch && (
          <Segments
            label={t('patients.title')}
            options={[
              {value: false, label: t('patients.archive.current')},
              {value: true, label: t('patients.archive.tab')},
            ]}
            value={archived}
            onChange={setArchived}
          />
        )}
        <Loaded query={query} empty={isSearch ? noMatch : nobody} />
      </Column>
    </ListScreen>
  );
}
