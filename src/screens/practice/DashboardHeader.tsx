import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {IconLine} from '../../components/IconLine';
import {ProfileHeader} from '../../components/ProfileHeader';
import {useListingQuery} from '../../store/listings';
import {usePatientCount} from '../../store/patients';
import {useUser} from '../../store/store';

const UNKNOWN = '–';

interface DashboardHeaderProps {
  sessionsToday: number | undefined;
  now: number;
}

export function DashboardHeader({sessionsToday}: DashboardHeaderProps) {
  const {t} = useTranslation();
  const {id, displayName} = useUser();
  const listing = useListingQuery(id).data;
  const patients = usePatientCount();

  return (
    <ProfileHeader
      name={listing?.name ?? displayName}
      photo={listing?.photo}
      stats={[
        {
          value: String(sessionsToday ?? UNKNOWN),
          label: t('practice.stats.today'),
        },
        {
          value: String(patients ?? UNKNOWN),
          label: t('practice.stats.patients', {count: patients ?? 0}),
        },
      ]}>
      {listing && (
        <IconLine icon={BadgeCheck} variant="small" color="primary">
          {t('practice.published')}
        </IconLine>
      )}
      {listing === null && (
        <IconLine icon={EyeOff} variant="small" color="muted">
          {t('practice.unpublished')}
        </IconLine>
      )}
    </ProfileHeader>
  );
}
