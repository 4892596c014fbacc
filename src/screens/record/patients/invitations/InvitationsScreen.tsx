import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {
  INVITATION_DAYS,
  MOST_OPEN_INVITATIONS,
} from '../../../../../domain/record/patients/invitation';
import {Banner} from '../../../../components/Banner';
import {EmptyState} from '../../../../components/EmptyState';
import {Loaded} from '../../../../components/Loaded';
import {ListScreen} from '../../../../components/ListScreen';
import {Section} from '../../../../components/Section';
import {Text} from '../../../../components/Text';
import {useOpenInvitationsQuery} from '../../../../store/record/patients';
import {useListingQuery} from '../../../../store/directory';
import {useUser} from '../../../../hooks/useUser';
import {useNow} from '../../../../hooks/useNow';
import {ProfileStatus} from '../../../verification/therapist/ProfileStatus';
import {InvitationCard} from './InvitationCard';
import {NewInvitation} from './NewInvitation';

export function InvitationsScreen() {
  const {t} = useTranslation();
  const now = useNow();
  const isUnlisted = useListingQuery(useUser().id).data === null;
  const query = useOpenInvitationsQuery();
  const open = query.data?.filter(({expiresAt}) => expiresAt > now);
  const terms = t('invitations.terms', {days: INVITATION_DAYS});

  return (
    <ListScreen
      title={t('invitations.title')}
      onRefresh={query.refetch}
      items={open ?? []}
      renderRow={invitation => <InvitationCard invitation={invitation} />}
      footer={<NewInvitation disabled={isUnlisted} />}>
      {isUnlisted && (
        <>
          <Banner tone="warning" text={t('refusals.profileNotListed')} />
          <ProfileStatus />
        </>
      )}
      <Loaded
        query={{...query, data: open}}
        skeletonRows={2}
        empty={
          <EmptyState
            icon={Ticket}
            title={t('invitations.none')}
            text={t('invitations.noneText')}>
            <Banner text={terms} />
          </EmptyState>
        }>
        {invitations => (
          <Section
            title={t('invitations.open')}
            aside={
              invitations.length > MOST_OPEN_INVITATIONS / 2
                ? t('invitations.ofMost', {
                    open: invitations.length,
                    most: MOST_OPEN_INVITATIONS,
                  })
                : undefined
            }>
            <Text variant="small" color="muted">
              {terms}
            </Text>
          </Section>
        )}
      </Loaded>
    </ListScreen>
  );
}
