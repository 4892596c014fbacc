import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isBlank} from '../../../../domain/core/text';
import {decideCaseCall} from '../../../../domain/support/desk/calls';
import {
  caseMessagesIn,
  type CaseFile,
} from '../../../../domain/support/desk/caseFile';
import {
  choicesFor,
  isPlain,
  needsReply,
  NO_DECISION,
  remedyOf,
} from '../../../../domain/support/desk/decision';
import type {RefusalCode} from '../../../../domain/refusal';
import {Banner} from '../../../components/Banner';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useFormat} from '../../../hooks/useFormat';
import {useUser} from '../../../hooks/useUser';
import {refusalCodeOf} from '../../../services/core/backend';
import {useDecideCaseMutation} from '../../../store/support/desk';
import {describeFailure, showDanger, showSuccess} from '../../../utils/toast';
import {DecisionChoices} from './DecisionChoices';
import {RemedyFields} from './RemedyFields';
import {useDeskDraft} from './useDeskDraft';
import {useDeskWords} from './useDeskWords';

/** After these, the case is no longer as it was shown, and has to be read again. */
const OVERTAKEN: RefusalCode[] = [
  'caseClosed',
  'caseChanged',
  'paymentChanged',
];

interface CaseDecisionSheetProps {
  file: CaseFile;
  onClose(): void;
}

export function CaseDecisionSheet({file, onClose}: CaseDecisionSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const user = useUser();
  const {addresseeOf} = useDeskWords();
  const [decide, {isLoading, error}] = useDecideCaseMutation();
  const [tried, setTried] = useState(false);
  const {isLoaded, draft, change, discard} = useDeskDraft(
    file.id,
    'decision',
    NO_DECISION,
  );
  const {session, takenBy, sides} = file;
  // A draft can be older than the payment, and its choice no longer on offer.
  const choice = choicesFor(file).find(one => one === draft.choice) ?? null;
  const form = {...draft, choice};
  const remedy = session ? remedyOf(form, session) : undefined;
  const mustReply = choice !== null && needsReply(file, choice);

  const decision = decideCaseCall.input.safeParse({
    caseId: file.id,
    outcome: choice && isPlain(choice) ? choice : 'resolved',
    ...(remedy && {remedy}),
    reason: form.reason,
    reply: sides.opener.canWrite ? form.reply : '',
    seenMessages: caseMessagesIn(file).length,
  });
  const errorIn = (field: 'reason' | 'reply') =>
    decision.error?.issues.find(({path}) => path[0] === field)?.message;
  const lacksReply = mustReply && isBlank(form.reply);
  const isChosen = remedy || (choice && isPlain(choice));

  async function confirm() {
    setTried(true);
    if (!decision.success || !isChosen || lacksReply) {
      return;
    }
    const failure = (await decide(decision.data)).error;
    const refusal = failure && refusalCodeOf(failure);
    if (!refusal) {
      showSuccess(t('decision.done'));
      discard();
      onClose();
    } else if (OVERTAKEN.includes(refusal)) {
      showDanger(
        refusal === 'caseClosed'
          ? t('decision.overtaken')
          : describeFailure(failure),
      );
      onClose();
    }
  }

  function labelOfConfirm() {
    const minor = remedy?.refundMinor || remedy?.coverMinor;
    return minor && session
      ? t(
          remedy.refundMinor
            ? 'decision.confirmRefund'
            : 'decision.confirmCover',
          {
            amount: format.money(minor, session.booking.currency),
          },
        )
      : t('decision.confirm');
  }

  return (
    <ConfirmSheet
      visible={isLoaded}
      title={t('decision.title')}
      failure={error}
      confirm={{label: labelOfConfirm(), busy: isLoading, onPress: confirm}}
      onClose={onClose}>
      {takenBy && takenBy.id !== user.id && (
        <Banner
          tone="warning"
          text={t('decision.takenByOther', {name: takenBy.name})}
        />
      )}
      <DecisionChoices
        file={file}
        value={choice}
        onChange={chosen => change({choice: chosen})}
        tried={tried}
      />
      {session && (
        <RemedyFields
          session={session}
          form={form}
          onChange={change}
          tried={tried}
        />
      )}
      <Text variant="small" color="muted">
        {t(remedy ? 'decision.finalMoney' : 'decision.final')}
      </Text>
      <TextField
        multiline
        style={styles.brief}
        label={t('decision.reason')}
        hint={t('decision.reasonHint')}
        defaultValue={form.reason}
        onChangeText={reason => change({reason})}
        error={tried ? errorIn('reason') : undefined}
      />
      {sides.opener.canWrite && (
        <TextField
          multiline
          style={styles.brief}
          label={t('decision.reply', {name: addresseeOf(file.opener)})}
          hint={t(
            mustReply ? 'decision.replyNeeded' : 'decision.replyOptional',
          )}
          defaultValue={form.reply}
          onChangeText={reply => change({reply})}
          error={
            tried && lacksReply ? t('decision.replyNeeded') : errorIn('reply')
          }
        />
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({brief: {minHeight: 72}});
