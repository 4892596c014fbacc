import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserPen from 'lucide-react-native/icons/user-pen';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  awaitsLicenseChoice,
  hasUnsentChanges,
  type TherapistProfile,
} from '../../../../domain/verification/profile';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/IconLine';
import {Text} from '../../../components/Text';
import {useOwnProfileQuery} from '../../../store/verification';

/** The button is filled where the next move is the therapist's. */
const LOOKS = {
  draft: {icon: UserPen, variant: 'primary'},
  pending: {icon: Hourglass, variant: 'outline'},
  rejected: {icon: CircleAlert, variant: 'primary'},
  suspended: {icon: CirclePause, variant: 'outline'},
  changePending: {icon: Hourglass, variant: 'outline'},
  changeRejected: {icon: CircleAlert, variant: 'primary'},
  unsent: {icon: UserPen, variant: 'outline'},
  licenseChoice: {icon: UserPen, variant: 'outline'},
} as const;

function statusesOf(profile: TherapistProfile): (keyof typeof LOOKS)[] {
  const {status, waitingSince, rejectReason} = profile;
  if (status !== 'approved' && status !== 'suspended') {
    return [status];
  }
  const suspension = status === 'suspended' ? [status] : [];
  if (rejectReason) {
    return [...suspension, 'changeRejected'];
  }
  if (waitingSince) {
    return [...suspension, 'changePending'];
  }
  if (hasUnsentChanges(profile)) {
    return [...suspension, 'unsent'];
  }
  return status === 'approved' && awaitsLicenseChoice(profile)
    ? ['licenseChoice']
    : suspension;
}

/** Where the therapist's profile stands. It draws nothing when all of it is published. */
export const ProfileStatus = memo(function Status() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfileQuery().data;

  if (!profile) {
    return null;
  }
  return statusesOf(profile).map(status => {
    const {icon, variant} = LOOKS[status];
    const reason =
      status === 'suspended' ? profile.suspendReason : profile.rejectReason;
    const isInReview = status === 'pending' || status === 'changePending';
    return (
      <Card key={status}>
        <IconLine icon={icon} variant="strong" role="heading" aria-level={2}>
          {t(`profile.status.${status}.title`)}
        </IconLine>
        <Text variant="small" color="muted">
          {t(`profile.status.${status}.text`)}
        </Text>
        {reason ? (
          <Banner tone="warning" text={t('profile.reason', {reason})} />
        ) : null}
        {isInReview && hasUnsentChanges(profile) && (
          <Banner text={t('profile.submitted.unsent')} />
        )}
        <Button
          variant={variant}
          label={t(`profile.status.${status}.action`)}
          onPress={() =>
            navigation.navigate(isInReview ? 'SentProfile' : 'ProfileEditor')
          }
        />
      </Card>
    );
  });
});
