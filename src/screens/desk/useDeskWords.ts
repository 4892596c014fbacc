import {useTranslation} from 'react-i18next';
import type {CaseRow} from '../../../domain/desk/caseFile';
import {reasonOf} from '../support/reasonOf';

export function useDeskWords() {
  const {t} = useTranslation();

  return {
    nameOf: (who: CaseRow['opener']) =>
      typeof who === 'string' ? t(`desk.who.${who}`) : who.displayName,
    reasonOf: (row: CaseRow) => reasonOf(t, row),
  };
}
