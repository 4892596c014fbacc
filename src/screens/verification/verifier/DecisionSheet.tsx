import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  decideProfileCall,
  needsReason,
  type Review,
  type ReviewVerdict,
} from '../../../../domain/verification/review';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {TextField} from '../../../components/TextField';
import {refusalCodeOf} from '../../../services/core/backend';
import {useDecideProfileMutation} from '../../../store/verification';
import {showSuccess} from '../../../utils/toast';
import {SameLicense} from './SameLicense';

interface DecisionSheetProps {
  review: Review;
  verdict: ReviewVerdict;
  /** Kept by the screen, so that closing the sheet to look again loses none of it. */
  reason: string;
  onReasonChange(reason: string): void;
  onDecided(): void;
  /** The therapist or another verifier has changed the profile since it was shown. */
  onOvertaken(): void;
  onClose(): void;
}

export function DecisionSheet({
  review: {profile, sameLicense, reports},
  verdict,
  reason,
  onReasonChange,
  onDecided,
  onOvertaken,
  onClose,
}: DecisionSheetProps) {
  const {t} = useTranslation();
  const [decide, {isLoading, error}] = useDecideProfileMutation();
  const [tried, setTried] = useState(false);
  const isAdverse = needsReason(verdict);
  const decision = decideProfileCall.input.safeParse({
    therapistId: profile.id,
    revision: profile.revision,
    verdict,
    reason: isAdverse ? reason : '',
  });

  const confirm = async () => {
    setTried(true);
    if (!decision.success) {
      return;
    }
    const outcome = await decide(decision.data);
    if (!outcome.error) {
      showSuccess(t('review.decided'));
      onDecided();
    } else if (refusalCodeOf(outcome.error) === 'revisionChanged') {
      onOvertaken();
    }
  };

  return (
    <ConfirmSheet
      visible
      title={t(`review.${verdict}.title`, {name: profile.submitted.name})}
      text={t(`review.${verdict}.text`)}
      failure={error}
      onClose={onClose}
      confirm={{
        variant: isAdverse ? 'danger' : 'primary',
        label: t(`review.${verdict}.confirm`),
        busy: isLoading,
        onPress: confirm,
      }}>
      {!isAdverse && <SameLicense sameLicense={sameLicense} />}
      {isAdverse && (
        // A portal draws a frame late, which would make a controlled field's cursor jump.
        <TextField
          multiline
          label={t('review.reason')}
          hint={reports.length > 0 ? t('reports.protectAuthor') : undefined}
          defaultValue={reason}
          onChangeText={onReasonChange}
          error={tried ? decision.error?.issues[0]?.message : undefined}
        />
      )}
    </ConfirmSheet>
  );
}
