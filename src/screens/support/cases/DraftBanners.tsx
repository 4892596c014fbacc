import {useNavigation} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isBlank} from '../../../../domain/core/text';
import {Banner} from '../../../components/Banner';
import {useObservable} from '../../../hooks/useObservable';
import {useThread} from '../../../hooks/useThreads';
import {useOptionalUser} from '../../../hooks/useUser';
import {ReportPatientSheet} from './ReportPatientSheet';
import {useHelpStorage} from './useCaseDraft';

function ReportBanner({threadId, text}: {threadId: string; text: string}) {
  const {t} = useTranslation();
  const thread = useThread(threadId).data;
  const [isOpen, setIsOpen] = useState(false);

  return thread ? (
    <>
      {!isBlank(text) && (
        <Banner
          icon={PenLine}
          text={t('help.waiting.report', {name: thread.patientName})}
          action={{label: t('common.continue'), onPress: () => setIsOpen(true)}}
        />
      )}
      <ReportPatientSheet
        thread={thread}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  ) : null;
}

/** Leads back to each draft for the team that was never sent. */
export function DraftBanners() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isClosedAccount = Boolean(useOptionalUser()?.deletedAt);
  const drafts = useObservable(useHelpStorage().drafts) ?? {};

  return Object.entries(drafts).map(([name, {text}]) => {
    const [kind, id = ''] = name.split('/') as [
      'question' | 'problem' | 'answer' | 'report',
      string?,
    ];
    if (kind === 'report') {
      return isClosedAccount ? null : (
        <ReportBanner key={name} threadId={id} text={text} />
      );
    }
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
