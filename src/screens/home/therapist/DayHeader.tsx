import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Text} from '../../../components/Text';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useUser} from '../../../hooks/useUser';
import {useListingQuery} from '../../../store/directory';
import {useUnsignedSessions} from '../../record/useUnsignedSessions';

export const DayHeader = memo(function Today({
  sessions,
  now,
}: {
  sessions: number | undefined;
  now: number;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, displayName} = useUser();
  const listing = useListingQuery(id).data;
  const notes = useUnsignedSessions(now).length;
  const counts = [
    sessions !== undefined && t('dashboard.sessions', {count: sessions}),
    notes > 0 && t('dashboard.notesDue', {count: notes}),
  ];

  return (
    <ProfileHeader
      brief
      name={listing?.name ?? displayName}
      photo={listing?.photo}
      title={capitalize(format.date(now, 'long'))}>
      <Text variant="small" color="muted">
        {counts.filter(Boolean).join(' · ')}
      </Text>
    </ProfileHeader>
  );
});
