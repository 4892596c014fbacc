import {useTranslation} from 'react-i18next';
import type {CaseRow} from '../../../domain/desk/caseFile';
import type {
  PatientReason,
  ProblemReason,
  QuestionReason,
  ReplyReason,
} from '../../../domain/support/supportCase';

export function useCaseWords() {
  const {t} = useTranslation();

  return {
    nameOf: (who: CaseRow['opener']) =>
      typeof who === 'string' ? t(`desk.who.${who}`) : who.displayName,

    /** As its opener chose it. A case that the server or staff opened has none. */
    reasonOf({kind, reason}: CaseRow) {
      if (!reason) {
        return undefined;
      }
      if (kind === 'problem') {
        return t(`help.problemReasons.${reason as ProblemReason}`);
      }
      return kind === 'question'
        ? t(`help.questionReasons.${reason as QuestionReason}`)
        : t(`support.reasons.${reason as ReplyReason | PatientReason}`);
    },
  };
}
