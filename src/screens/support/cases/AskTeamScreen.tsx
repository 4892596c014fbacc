import Bell from 'lucide-react-native/icons/bell';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import {QUESTION_REASONS} from '../../../../domain/support/cases/supportCase';
import {IconLine} from '../../../components/IconLine';
import {useOptionalUser} from '../../../hooks/useUser';
import {useAskTeamMutation} from '../../../store/support/support';
import type {ScreenProps} from '../../../types/routes';
import {CaseForm} from './CaseForm';
import {useReplyPlace} from './useReplyPlace';
import {QUESTION_DRAFT, useCaseDraft} from './useCaseDraft';

export function AskTeamScreen({route}: ScreenProps<'AskTeam'>) {
  const {t} = useTranslation();
  const isVisitor = useOptionalUser() === null;
  const replyPlace = useReplyPlace();
  const draft = useCaseDraft(QUESTION_DRAFT);
  const [ask, request] = useAskTeamMutation();

  return (
    <CaseForm
      title={t('help.write')}
      question={t('help.form.topic')}
      reasons={QUESTION_REASONS}
      labelOf={reason => t(`help.questionReasons.${reason}`)}
      draft={draft}
      request={request}
      onSend={words => ask({...words, followsId: route.params?.followsId})}>
      <IconLine icon={isVisitor ? Smartphone : Bell} variant="small">
        {replyPlace}
      </IconLine>
      {isVisitor && (
        <IconLine icon={UserRoundX} variant="small">
          {t('help.form.unverified')}
        </IconLine>
      )}
    </CaseForm>
  );
}
