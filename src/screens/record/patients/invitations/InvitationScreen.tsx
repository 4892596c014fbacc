import TicketX from 'lucide-react-native/icons/ticket-x';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  readInvitationCode,
  spellCode,
} from '../../../../../domain/record/patients/invitationCode';
import type {RefusalCode} from '../../../../../domain/refusal';
import {Button} from '../../../../components/Button';
import {EmptyState} from '../../../../components/EmptyState';
import {Loaded} from '../../../../components/Loaded';
import {Screen} from '../../../../components/Screen';
import {Text} from '../../../../components/Text';
import {refusalCodeOf} from '../../../../services/core/backend';
import {useInvitationPreviewQuery} from '../../../../store/record/patients';
import {useAppDispatch} from '../../../../store/hooks';
import {invitationLeft} from '../../../../store/invitationSlice';
import type {ScreenProps} from '../../../../types/routes';
import {describeFailure} from '../../../../utils/toast';
import {useThisScreen} from '../../../../hooks/useThisScreen';
import {InvitationOffer} from './InvitationOffer';
import {InvitationPrompt} from '../../../../components/InvitationPrompt';

/** Trying again would not change these. */
const FINAL: RefusalCode[] = [
  'invitationUnknown',
  'invitationExpired',
  'invitationUsed',
  'invitationWithdrawn',
  'therapistUnavailable',
  'blockedByTherapist',
];

export function InvitationScreen({
  navigation,
  route,
}: ScreenProps<'Invitation'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {replaceWith} = useThisScreen();
  const {link} = route.params;
  const reading = readInvitationCode(link);
  const code = 'code' in reading ? reading.code : null;
  const query = useInvitationPreviewQuery(code ? {code} : skipToken);
  const isUsable = code !== null && !FINAL.includes(refusalCodeOf(query.error));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(invitationLeft(link)),
      ),
    [navigation, dispatch, link],
  );

  if (isUsable && query.currentData) {
    return (
      <InvitationOffer
        key={code}
        code={code}
        preview={query.currentData}
        onAccepted={therapistId =>
          replaceWith('TherapistProfile', {therapistId})
        }
      />
    );
  }
  return (
    <Screen title={t('invitations.yours')}>
      {isUsable ? (
        <Loaded query={{...query, data: query.currentData}} skeletonRows={2}>
          {() => null}
        </Loaded>
      ) : (
        <EmptyState
          icon={TicketX}
          tone="neutral"
          title={t('invitations.unusable')}
          text={
            code ? describeFailure(query.error) : t('invitations.brokenLink')
          }>
          {code && (
            <Text variant="label" color="muted" centered>
              {spellCode(code)}
            </Text>
          )}
          <InvitationPrompt label={t('invitations.otherCode')} />
          <Button
            variant="outline"
            label={t('messages.find')}
            onPress={() => navigation.replace('Browse')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
