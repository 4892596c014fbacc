import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {REPLY_REASONS} from '../../../../domain/support/cases/supportCase';
import {Choice} from '../../../components/Choice';
import {ReasonSheet} from '../../../components/ReasonSheet';
import {useFlagReplyMutation} from '../../../store/support/support';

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
  const [flag, sending] = useFlagReplyMutation();
  const [withText, setWithText] = useState(false);
  const text = withText ? reply.text : '';

  return (
    <ReasonSheet
      title={t('support.flag.action')}
      text={t('support.flag.text')}
      reasons={REPLY_REASONS}
      labelOf={reason => t(`support.reasons.${reason}`)}
      sending={sending}
      onSend={reason => flag({replyId: reply.id, reason, text})}
      onClose={onClose}>
      <Choice
        role="checkbox"
        label={t('support.flag.withText')}
        description={t('support.flag.withTextHint')}
        selected={withText}
        onPress={() => setWithText(!withText)}
      />
    </ReasonSheet>
  );
}
