import {useNavigation} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {isBlank} from '../../../domain/core/text';
import {Banner} from '../../components/Banner';
import {useObservable} from '../../hooks/useObservable';
import {useOptionalUser} from '../../hooks/useUser';
import {useHelpStorage} from './useCaseDraft';

/** Leads back to each draft for the team that was never sent. */
export function DraftBanners() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isClosedAccount = Boolean(useOptionalUser()?.deletedAt);
  const drafts = useObservable(useHelpStorage().drafts) ?? {};

  return Object.entries(drafts).map(([name, {text}]) => {
    const [kind, id = ''] = name.split('/') as [
      'question' | 'problem' | 'answer',
      string?,
    ];
    const open = {
      question: () => navigate('AskTeam'),
      problem: () => navigate('ReportProblem', {bookingId: id}),
      answer: () => navigate('Case', {caseId: id}),
    }[kind];

    return isBlank(text) || (isClosedAccount && kind === 'problem') ? null : (
      <Banner
        key={name}
        icon={PenLine}
        text={t(`help.waiting.${kind}`)}
        action={{label: t('common.continue'), onPress: open}}
      />
    );
  });
}
