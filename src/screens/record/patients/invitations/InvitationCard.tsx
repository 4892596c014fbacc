import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spellCode} from '../../../../../domain/record/patients/invitationCode';
import type {Invitation} from '../../../../../domain/record/patients/invitation';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {Column, Row} from '../../../../components/Layout';
import {Text} from '../../../../components/Text';
import {useWithdrawInvitationMutation} from '../../../../store/record/patients';
import {showFailure, showSuccess} from '../../../../utils/toast';
import {useFormat} from '../../../../hooks/useFormat';
import {useShareInvitation} from './useShareInvitation';

export function InvitationCard({invitation}: {invitation: Invitation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const share = useShareInvitation();
  const [withdraw, {isLoading}] = useWithdrawInvitationMutation();
  const [asking, setAsking] = useState(false);
  const {id, label, expiresAt} = invitation;
  const code = spellCode(id);

  // A toast, because the card is already gone if someone has just accepted it.
  const confirm = () =>
    withdraw({code: id})
      .unwrap()
      .then(() => showSuccess(t('invitations.withdraw.done')), showFailure);

  return (
    <Card role="group" aria-label={label || code}>
      <Column gap={2}>
        {label ? <Text variant="strong">{label}</Text> : null}
        <Text selectable variant="heading" color="primary" style={styles.code}>
          {code}
        </Text>
        <Text variant="small" color="muted">
          {t('invitations.expires', {date: format.date(expiresAt, 'long')})}
        </Text>
      </Column>
      <Row wrap>
        <Button
          variant="text"
          label={t('invitations.withdraw.action')}
          onPress={() => setAsking(true)}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon={Share2}
          label={t('invitations.share')}
          onPress={() => share(invitation)}
          style={styles.action}
        />
      </Row>
      <ConfirmSheet
        visible={asking}
        title={t('invitations.withdraw.title')}
        text={t('invitations.withdraw.text', {code})}
        confirm={{
          variant: 'danger',
          label: t('invitations.withdraw.confirm'),
          busy: isLoading,
          onPress: confirm,
        }}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: 1},
  action: {flexGrow: 1, paddingHorizontal: 8},
});
