import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../domain/thread';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {ShowMore} from '../../components/ShowMore';
import {TextField} from '../../components/TextField';
import {useFormat} from '../../utils/useFormat';
import {useNow} from '../../utils/useNow';
import {usePatientSearch} from './usePatientSearch';

export function PatientsScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const [search, setSearch] = useState('');
  const {query, isSearch, patients, showMore} = usePatientSearch(search);

  const describe = ({nextSessionAt, lastSessionAt}: Thread) => {
    if (nextSessionAt) {
      return t('practice.patients.next', {
        when: format.dayAndTime(nextSessionAt, now),
      });
    }
    return lastSessionAt
      ? t('practice.patients.last', {when: format.day(lastSessionAt, now)})
      : t('practice.patients.nothingBooked');
  };

  const empty = isSearch ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('practice.patients.noMatch')}
      text={t('practice.patients.noMatchText')}>
      <Button
        variant="text"
        label={t('practice.patients.clearSearch')}
        onPress={() => setSearch('')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Users}
      title={t('practice.patients.empty')}
      text={t('practice.patients.emptyText')}>
      <Button
        variant="outline"
        label={t('practice.reviewHours')}
        onPress={() => navigation.navigate('Availability')}
      />
    </EmptyState>
  );

  return (
    <Screen onRefresh={query.refetch}>
      <Section title={t('practice.patients.title')}>
        <TextField
          icon={Search}
          placeholder={t('practice.patients.search')}
          autoCorrect={false}
          enterKeyHint="search"
          value={search}
          onChangeText={setSearch}
        />
        <Loaded
          // The last list stays while the next loads, but its emptiness says nothing of the next.
          query={{
            ...query,
            data: patients.length > 0 ? query.data : query.currentData,
          }}
          empty={empty}>
          {() => (
            <>
              {patients.map(patient => (
                <ListRow
                  key={patient.id}
                  leading={<Avatar name={patient.patientName} size={44} />}
                  title={patient.patientName}
                  subtitle={describe(patient)}
                  onPress={() =>
                    navigation.navigate('PatientDetail', {
                      patientId: patient.patientId,
                    })
                  }
                />
              ))}
              {showMore && <ShowMore onPress={showMore} />}
            </>
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}
