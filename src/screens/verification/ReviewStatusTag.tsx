import {useTranslation} from 'react-i18next';
import type {TherapistProfile} from '../../../domain/verification/profile';
import {Tag} from '../../components/Tag';

const TONES = {
  draft: 'neutral',
  pending: 'info',
  resubmitted: 'info',
  changed: 'warning',
  approved: 'success',
  rejected: 'neutral',
  suspended: 'warning',
} as const;

export function reviewStatusOf({
  status,
  waitingSince,
  revision,
}: TherapistProfile) {
  if (status === 'approved' && waitingSince) {
    return 'changed';
  }
  return status === 'pending' && revision > 1 ? 'resubmitted' : status;
}

export function ReviewStatusTag({profile}: {profile: TherapistProfile}) {
  const {t} = useTranslation();
  const status = reviewStatusOf(profile);

  return <Tag label={t(`review.statuses.${status}`)} tone={TONES[status]} />;
}
