import {useTranslation} from 'react-i18next';
import {CASE_TEXT_MAX} from '../../../../domain/support/cases/caseMessage';
import {TextField} from '../../../components/TextField';
import {useLengthLimit} from '../../../hooks/useLengthLimit';
import {useTheme} from '../../../context/ThemeContext';
import {CrisisCheck} from '../../../components/crisis/CrisisCheck';
import type {CaseDraftHandle} from './useCaseDraft';

interface CaseTextFieldProps {
  draft: CaseDraftHandle;
  label: string;
  hint: string;
  sending?: boolean;
}

/** Where anyone writes to the team. It is read for signs of a crisis. */
export function CaseTextField({
  draft: {isLoaded, text, hasWords, tried, change},
  label,
  hint,
  sending,
}: CaseTextFieldProps) {
  const {t} = useTranslation();
  const {roomForText} = useTheme();
  const {counter, error} = useLengthLimit(text, CASE_TEXT_MAX);

  return (
    <>
      <TextField
        multiline
        label={label}
        hint={counter ?? hint}
        error={tried && !hasWords ? t('help.textMissing') : error}
        readOnly={sending || !isLoaded}
        value={text}
        onChangeText={typed => change({text: typed})}
        style={{minHeight: roomForText(112)}}
      />
      <CrisisCheck text={text} />
    </>
  );
}
