import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {isNews} from '../../../../../domain/record/intake/submission';
import {ListRow} from '../../../../components/ListRow';
import {useFormat} from '../../../../hooks/useFormat';
import {useObservable} from '../../../../hooks/useObservable';
import {usePatient, useThreads} from '../../../../hooks/useThreads';
import {useVault} from '../../../../hooks/useVault';
import {filingOf} from '../../../../services/record/intake/filing';
import {showFailure} from '../../../../utils/toast';

const LOOKS = {
  intake: {icon: ClipboardList, tone: 'info'},
  risk: {icon: TriangleAlert, tone: 'danger'},
  answerRisk: {icon: TriangleAlert, tone: 'danger'},
  withdrawal: {icon: Signature, tone: 'warning'},
} as const;

/** The keys of each row's title and subtitle. */
const WORDS = {
  intake: ['read', 'intake'],
  risk: ['read', 'risk'],
  answerRisk: ['readAnswer', 'risk'],
  withdrawal: ['withdrew', 'withdrawal'],
} as const;

/** A row for each intake, withdrawal and answer with a sign of risk that the therapist has yet to read. */
export function useArrivalRows(now: number) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const filed = useObservable(filingOf(useVault()).byThread);

  return useThreads().threads.flatMap(thread =>
    (filed[thread.id]?.arrivals ?? [])
      .filter(arrival => isNews(arrival, thread, now))
      .map(({kind, entryId, sentAt}) => (
        <ListRow
          key={entryId}
          {...LOOKS[kind]}
          title={t(`intake.arrivals.${WORDS[kind][0]}`, {
            name: thread.patientName,
          })}
          subtitle={t(`intake.arrivals.${WORDS[kind][1]}`, {
            when: format.dayAndTime(sentAt, now),
          })}
          onPress={() =>
            navigation.navigate('RecordEntry', {
              patientId: thread.patientId,
              entryId,
            })
          }
        />
      )),
  );
}

/** Takes the entry on screen off Home, if it is there. */
export function useMarkArrivalRead(patientId: string, entryId: string) {
  const filing = filingOf(useVault());
  const threadId = usePatient(patientId).data?.id ?? '';
  const isUnread = useObservable(filing.byThread)[threadId]?.arrivals.some(
    arrival => arrival.entryId === entryId && !arrival.read,
  );

  useEffect(() => {
    if (isUnread) {
      filing.markRead(threadId, entryId).catch(showFailure);
    }
  }, [filing, threadId, isUnread, entryId]);
}
