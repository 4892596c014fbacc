import {useNavigation} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useThisScreen} from '../../../hooks/useThisScreen';
import {CaseTextField} from './CaseTextField';
import type {CaseDraftHandle} from './useCaseDraft';

/** A draft that its own form can no longer send. Emptying it drops it. */
export function UnsentDraft({draft}: {draft: CaseDraftHandle}) {
  const {t} = useTranslation();

  return draft.text === '' ? null : (
    <CaseTextField
      draft={draft}
      label={t('help.unsent.label')}
      hint={t('help.unsent.hint')}
    />
  );
}

interface WriteInsteadProps {
  draft: CaseDraftHandle;
  followsId?: string;
  /** This screen has nothing to come back to. */
  replaces?: boolean;
}

/** Leads to a new message for the team, and takes the draft along. */
export function WriteInstead({draft, followsId, replaces}: WriteInsteadProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {replaceWith} = useThisScreen();

  function write() {
    draft.moveToQuestion();
    if (replaces) {
      replaceWith('AskTeam', {followsId});
    } else {
      navigate('AskTeam', {followsId});
    }
  }

  return (
    <Button
      variant={replaces || draft.hasWords ? 'primary' : 'outline'}
      icon={PenLine}
      label={t(followsId ? 'help.case.writeAgain' : 'help.write')}
      disabled={!draft.isLoaded}
      onPress={write}
    />
  );
}
