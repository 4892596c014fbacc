import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  REPLY_REASONS,
  type ReplyReason,
} from '../../../domain/support/supportCase';
import {Choice} from '../../components/Choice';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ReasonField} from '../../components/ReasonField';
import {useFlagReplyMutation} from '../../store/support';
import {showSuccess} from '../../utils/toast';

export interface FlaggedReply {
  id: string;
  text: string;
}

interface FlagReplySheetProps {
  reply: FlaggedReply;
  onClose(): void;
}

export function FlagReplySheet({reply, onClose}: FlagReplySheetProps) {
  const {t} = useTranslation();
  const [flag, {isLoading, error}] = useFlagReplyMutation();
  const [reason, setReason] = useState<ReplyReason>();
  const [withText, setWithText] = useState(false);
  const [tried, setTried] = useState(false);

  async function confirm() {
    setTried(true);
    const text = withText ? reply.text : '';
    if (reason && !(await flag({replyId: reply.id, reason, text})).error) {
      showSuccess(t('reports.sent'));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('support.flag.action')}
      text={t('support.flag.text')}
      failure={error}
      confirm={{label: t('reports.send'), busy: isLoading, onPress: confirm}}
      onClose={onClose}>
      <ReasonField
        reasons={REPLY_REASONS}
        labelOf={option => t(`support.reasons.${option}`)}
        hint={t('reports.notForEmergencies')}
        value={reason}
        onChange={setReason}
        tried={tried}
      />
      <Choice
        role="checkbox"
        label={t('support.flag.withText')}
        description={t('support.flag.withTextHint')}
        selected={withText}
        onPress={() => setWithText(!withText)}
      />
    </ConfirmSheet>
  );
}
