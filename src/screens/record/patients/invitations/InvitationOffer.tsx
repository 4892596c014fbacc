import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {REQUIRED_CONSENTS} from '../../../../../domain/account/consent';
import type {InvitationPreview} from '../../../../../domain/record/patients/invitation';
import {Banner} from '../../../../components/Banner';
import {Card} from '../../../../components/Card';
import {
  ConsentChoices,
  useConsentForm,
} from '../../../../components/ConsentChoices';
import {IconLine} from '../../../../components/IconLine';
import {Loaded} from '../../../../components/Loaded';
import {ProfileHeader} from '../../../../components/ProfileHeader';
import {Screen} from '../../../../components/Screen';
import {Section} from '../../../../components/Section';
import {Text} from '../../../../components/Text';
import {useAcceptInvitationMutation} from '../../../../store/record/patients';
import {SubmitAnswers} from '../../../directory/matching/SubmitAnswers';

interface InvitationOfferProps {
  code: string;
  preview: InvitationPreview;
  onAccepted(therapistId: string): void;
}

/** Who invites, what accepting means, and the consents that are still to give. */
export function InvitationOffer({
  code,
  preview: {listing, accepted},
  onAccepted,
}: InvitationOfferProps) {
  const {t} = useTranslation();
  const consents = useConsentForm(REQUIRED_CONSENTS);
  const [acceptInvitation] = useAcceptInvitationMutation();
  const choices = consents.missing.length > 0 && (
    <Section title={t('invitations.consents')}>
      <ConsentChoices form={consents} />
    </Section>
  );

  async function accept() {
    await consents.submit();
    await acceptInvitation({code}).unwrap();
    onAccepted(listing.id);
  }

  return (
    <Screen
      title={t('invitations.yours')}
      hero={
        <ProfileHeader name={listing.name} photo={listing.photo}>
          <Text color="muted">{t('invitations.invitesYou')}</Text>
          <IconLine icon={BadgeCheck} variant="small" color="primary">
            {t('directory.verified')}
          </IconLine>
        </ProfileHeader>
      }
      footer={
        <SubmitAnswers
          label={t(accepted ? 'messages.viewProfile' : 'invitations.accept')}
          needsConnection={t('invitations.needsConnection')}
          disabled={consents.query.data === undefined}
          consented={consents.complete}
          onSubmit={accept}
        />
      }>
      {accepted ? (
        <Banner tone="success" text={t('invitations.alreadyAccepted')} />
      ) : (
        <Card>
          <IconLine icon={MessageCircle}>
            {t('invitations.means.thread')}
          </IconLine>
          <IconLine icon={CalendarHeart}>
            {t('invitations.means.booking')}
          </IconLine>
          <IconLine icon={Eye}>{t('invitations.means.name')}</IconLine>
        </Card>
      )}
      <Loaded query={consents.query} skeletonRows={1} empty={choices}>
        {() => choices}
      </Loaded>
    </Screen>
  );
}
