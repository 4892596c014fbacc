import {useTranslation} from 'react-i18next';
import type {CaseRow} from '../../../../domain/support/desk/caseFile';
import {reasonOf} from '../cases/reasonOf';

export function useDeskWords() {
  const {t} = useTranslation();

  return {
    nameOf: (who: CaseRow['opener']) =>
      typeof who === 'string' ? t(`desk.who.${who}`) : who.displayName,

    /** What follows "To", where a label such as "Not signed in" would not read as a name. */
    addresseeOf: (who: CaseRow['opener']) =>
      typeof who === 'string' ? t('desk.whoWrote') : who.displayName,

    /** A patient is told that a refund is late. Staff need to know that it failed. */
    kindOf: ({kind}: CaseRow) =>
      t(kind === 'failedRefund' ? 'desk.failedRefund' : `help.kinds.${kind}`),

    reasonOf: (row: CaseRow) => reasonOf(t, row),
  };
}
