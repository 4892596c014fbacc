import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchKeysOf} from '../../../domain/thread';
import type {TherapistProfile} from '../../../domain/verification/profile';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {ShowMore} from '../../components/ShowMore';
import {TextField} from '../../components/TextField';
import type {ProfileShelf} from '../../services/profile';
import {useProfilesQuery} from '../../store/profile';
import type {ScreenProps} from '../../types/routes';
import {useFormat} from '../../utils/useFormat';
import {useNow} from '../../utils/useNow';
import {StatusTag} from './StatusTag';

const SHELVES: ProfileShelf[] = ['waiting', 'approved', 'suspended'];
const PAGE = 20;

function QueueRow({
  profile,
  now,
  onPress,
}: {
  profile: TherapistProfile;
  now: number;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {submitted, approved, waitingSince} = profile;

  if (!submitted) {
    return null;
  }
  const {name, licenseCountry, licenseNumber} = approved ?? submitted;
  const license = `${t(`terms.countries.${licenseCountry}`)} · ${licenseNumber}`;
  return (
    <ListRow
      leading={<Avatar name={name} photo={submitted.photo} size={44} />}
      title={name}
      subtitle={
        waitingSince
          ? `${license}\n${format.dayAndTime(waitingSince, now)}`
          : license
      }
      trailing={<StatusTag profile={profile} />}
      onPress={onPress}
    />
  );
}

export function QueueScreen({navigation}: ScreenProps<'Queue'>) {
  const {t} = useTranslation();
  const now = useNow();
  const [{shelf, search, shown}, setView] = useState({
    shelf: 'waiting' as ProfileShelf,
    search: '',
    shown: PAGE,
  });
  const keys = searchKeysOf(search);
  const list = keys.length > 0 ? 'search' : shelf;
  const query = useProfilesQuery({shelf, keys, count: shown + 1});

  return (
    <Screen onRefresh={query.refetch}>
      <Section
        title={t('review.queue')}
        aside={list === 'waiting' ? t('review.oldestFirst') : undefined}>
        <TextField
          icon={Search}
          placeholder={t('review.search')}
          autoCorrect={false}
          value={search}
          onChangeText={typed => setView({shelf, search: typed, shown: PAGE})}
        />
        <Row wrap role="radiogroup" aria-label={t('review.queue')}>
          {SHELVES.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`review.shelves.${option}`)}
              selected={option === list}
              onPress={() => setView({shelf: option, search: '', shown: PAGE})}
            />
          ))}
        </Row>
        <Loaded
          // Only a longer page of the same list may show the last one while it loads.
          query={{
            ...query,
            data: shown > PAGE ? query.data : query.currentData,
          }}
          empty={
            <EmptyState
              icon={Inbox}
              title={t(`review.empty.${list}.title`)}
              text={t(`review.empty.${list}.text`)}
            />
          }>
          {profiles => (
            <>
              {profiles.slice(0, shown).map(profile => (
                <QueueRow
                  key={profile.id}
                  profile={profile}
                  now={now}
                  onPress={() =>
                    navigation.navigate('Review', {therapistId: profile.id})
                  }
                />
              ))}
              {profiles.length > shown && (
                <ShowMore
                  onPress={() => setView({shelf, search, shown: shown + PAGE})}
                />
              )}
            </>
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}
