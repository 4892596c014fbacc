import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {Entry} from '../../../../domain/record/entry';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {SCREENS_MOUNTED} from '../../../components/ListScreen';
import {ScrollArea, useScrolling} from '../../../components/ScrollArea';
import {useNow} from '../../../hooks/useNow';
import {useRecord} from '../../../hooks/useRecord';
import {usePatient} from '../../../hooks/useThreads';
import {PatientFacts} from '../../patients/PatientHeader';
import {RecordGaps} from '../../record/RecordNotices';
import {RecordSearch} from '../../record/RecordSearch';
import {RecordSummary} from '../../record/RecordSummary';
import {EntryCard} from '../../record/entries/EntryCard';
import {EntryView} from '../../record/entries/EntryView';
import {useTimeline} from '../../record/entries/useTimeline';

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
      <ScrollArea contentContainerStyle={styles.content}>
        <Button
          variant="text"
          icon={ChevronLeft}
          label={t('inCall.backToRecord')}
          onPress={() => setOpenId(undefined)}
          style={styles.back}
        />
        <EntryView patientId={patientId} row={opened} />
      </ScrollArea>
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
      contentContainerStyle={styles.content}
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

const styles = StyleSheet.create({
  content: {gap: 12, padding: 16},
  back: {alignSelf: 'flex-start', marginVertical: -10, paddingHorizontal: 0},
});
