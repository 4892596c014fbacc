import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {
  REPLY_PURPOSES,
  replyToCaseCall,
  type ReplyPurpose,
} from '../../../../domain/support/desk/calls';
import type {CaseSide} from '../../../../domain/support/desk/caseFile';
import type {CaseParty} from '../../../../domain/support/cases/supportCase';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Field} from '../../../components/Field';
import {Segments} from '../../../components/Segments';
import {TextField} from '../../../components/TextField';
import {useReplyToCaseMutation} from '../../../store/support/desk';
import {showSuccess} from '../../../utils/toast';
import {useDeskDraft} from './useDeskDraft';
import {useDeskWords} from './useDeskWords';

interface ReplySheetProps {
  caseId: string;
  party: CaseParty;
  side: CaseSide;
  onClose(): void;
}

export function ReplySheet({caseId, party, side, onClose}: ReplySheetProps) {
  const {t} = useTranslation();
  const name = useDeskWords().addresseeOf(side.who);
  const [reply, {isLoading, error}] = useReplyToCaseMutation();
  const [tried, setTried] = useState(false);
  const [messageId] = useState(() => uuid());
  const purpose: ReplyPurpose = side.isTold ? 'answer' : 'ask';
  // The id is kept with the text, so that sending it again after a lost answer makes no second message.
  const {isLoaded, draft, change, discard} = useDeskDraft<{
    messageId: string;
    purpose: ReplyPurpose;
    text: string;
  }>(caseId, party, {messageId, purpose, text: ''});
  const message = replyToCaseCall.input.safeParse({caseId, party, ...draft});

  async function send() {
    setTried(true);
    if (message.success && !(await reply(message.data)).error) {
      showSuccess(t('desk.reply.sent'));
      discard();
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible={isLoaded}
      title={t('desk.reply.title', {name})}
      failure={error}
      confirm={{label: t('desk.reply.send'), busy: isLoading, onPress: send}}
      onClose={onClose}>
      <Field label={t('desk.reply.purpose')}>
        <Segments
          label={t('desk.reply.purpose')}
          options={REPLY_PURPOSES.map(value => ({
            value,
            label: t(`desk.reply.purposes.${value}`),
          }))}
          value={draft.purpose}
          onChange={chosen => change({purpose: chosen})}
        />
      </Field>
      <TextField
        multiline
        label={t('desk.reply.text')}
        hint={t('desk.reply.hint')}
        readOnly={isLoading}
        defaultValue={draft.text}
        onChangeText={text => change({text})}
        error={tried ? message.error?.issues[0]?.message : undefined}
      />
    </ConfirmSheet>
  );
}
