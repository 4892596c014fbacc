import Banknote from 'lucide-react-native/icons/banknote';
import Compass from 'lucide-react-native/icons/compass';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Languages from 'lucide-react-native/icons/languages';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Review} from '../../../domain/verification/review';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconLine} from '../../components/IconLine';
import {Column, Row} from '../../components/Layout';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {Experience} from '../directory/therapist/Experience';
import {SpecialtyTags} from '../directory/therapist/SpecialtyTags';
import {ReviewStatusTag} from './ReviewStatusTag';

export const ApplicantCard = memo(function Applicant({
  profile,
}: Pick<Review, 'profile'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, photo, bio, specialties, languages, priceMinor, currency} =
    profile.submitted;
  const {approaches = [], firstSession} = profile.submitted;

  return (
    <Section title={t('review.profile')}>
      <Card>
        <Row gap={12}>
          <Avatar name={name} photo={photo} size={84} />
          <Column grow gap={6}>
            <Text variant="heading">{name}</Text>
            <Experience {...profile.submitted} />
            <Row>
              <ReviewStatusTag profile={profile} />
            </Row>
          </Column>
        </Row>
        <Text>{bio}</Text>
        <SpecialtyTags specialties={specialties} />
        {approaches.length > 0 && (
          <IconLine icon={Compass} variant="small" color="muted">
            {approaches.map(code => t(`approaches.${code}.name`)).join(' · ')}
          </IconLine>
        )}
        {firstSession ? (
          <IconLine icon={DoorOpen} variant="small" color="muted">
            {firstSession}
          </IconLine>
        ) : null}
        <IconLine icon={Languages} variant="small" color="muted">
          {languages.map(code => t(`labels.languages.${code}`)).join(' · ')}
        </IconLine>
        <IconLine icon={Banknote} variant="small" color="muted">
          {format.money(priceMinor, currency)}
        </IconLine>
      </Card>
    </Section>
  );
});
