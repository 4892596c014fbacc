import type {TFunction} from 'i18next';
import type {OwnCase} from '../../../../domain/support/cases/ownCase';
import type {
  PatientReason,
  ProblemReason,
  QuestionReason,
  ReplyReason,
} from '../../../../domain/support/cases/supportCase';

/** A case's reason, as its opener chose it. One that the server or staff opened has none. */
export function reasonOf(
  t: TFunction,
  {kind, reason}: Pick<OwnCase, 'kind' | 'reason'>,
) {
  if (!reason) {
    return undefined;
  }
  if (kind === 'problem') {
    return t(`help.problemReasons.${reason as ProblemReason}`);
  }
  return kind === 'question'
    ? t(`help.questionReasons.${reason as QuestionReason}`)
    : t(`support.reasons.${reason as ReplyReason | PatientReason}`);
}
