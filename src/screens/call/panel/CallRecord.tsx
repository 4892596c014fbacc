import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Entry} from '../../../../domain/record/entry';
import {Column} from '../../../components/Layout';
import {SCREENS_MOUNTED} from '../../../components/ListScreen';
import {useScrolling} from '../../../components/ScrollArea';
import {useNow} from '../../../hooks/useNow';
import {useRecord} from '../../../hooks/useRecord';
import {usePatient} from '../../../hooks/useThreads';
import {PatientFacts} from '../../record/patients/PatientHeader';
import {RecordGaps} from '../../record/RecordNotices';
import {RecordSearch} from '../../record/RecordSearch';
import {RecordSummary} from '../../record/RecordSummary';
import {EntryCard} from '../../record/entries/EntryCard';
import {EntryView} from '../../record/entries/EntryView';
import {useTimeline} from '../../record/entries/useTimeline';
import {PanelPage, pageStyles} from './PanelPage';

/** The summary and then the timeline, in one list. An entry opens in its place, so the video stays. */
export function CallRecord({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const now = useNow();
  const scrolling = useScrolling();
  const patient = usePatient(patientId).data;
  const {entries, summary} = useRecord(patientId);
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState<string>();
  const {rows, search} = useTimeline(entries, typed);
  const open = useCallback(({id}: Entry) => setOpenId(id), []);
  const opened = rows.find(({id}) => id === openId);

  if (opened) {
    return (
      <PanelPage
        back={{
          label: t('inCall.backToRecord'),
          onPress: () => setOpenId(undefined),
        }}>
        <EntryView patientId={patientId} row={opened} />
      </PanelPage>
    );
  }
  return (
    <FlatList
      {...scrolling}
      data={search ? rows : rows.filter(({id}) => id !== summary.lastNote?.id)}
      renderItem={({item}) => (
        <EntryCard
          patientId={patientId}
          row={item}
          search={search}
          onOpen={open}
        />
      )}
      windowSize={SCREENS_MOUNTED}
      removeClippedSubviews={false}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={
        <Column gap={12}>
          {entries.length > 0 && (
            <RecordSearch
              patientId={patientId}
              value={typed}
              onChangeText={setTyped}
              found={search ? rows.length : undefined}
            />
          )}
          <RecordGaps patientId={patientId} />
          {!search && patient && (
            <Column gap={2}>
              <PatientFacts patient={patient} now={now} />
            </Column>
          )}
          {!search && <RecordSummary patientId={patientId} onOpen={open} />}
        </Column>
      }
    />
  );
}
