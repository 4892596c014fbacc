import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {isOpen} from '../../../../domain/messages/thread';
import {isFinal, type Entry} from '../../../../domain/record/entry';
import type {TimelineRow} from '../../../../domain/record/timeline';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {Segments} from '../../../components/Segments';
import {useNow} from '../../../hooks/useNow';
import {useRecord} from '../../../hooks/useRecord';
import {usePatient} from '../../../hooks/useThreads';
import type {ScreenProps} from '../../../types/routes';
import {RecordNotices} from '../RecordNotices';
import {RecordSearch} from '../RecordSearch';
import {EntryCard} from '../entries/EntryCard';
import {useTimeline} from '../entries/useTimeline';
import {AssignedTasks} from '../tasks/therapist/AssignedTasks';
import {PatientBanners} from './PatientBanners';
import {PatientHeader} from './PatientHeader';
import {PatientSummary} from './PatientSummary';
import {useSessionsTab} from './useSessionsTab';

const TABS = ['summary', 'record', 'tasks', 'sessions'] as const;

export function PatientDetailScreen({
  navigation,
  route,
}: ScreenProps<'PatientDetail'>) {
  const {t} = useTranslation();
  const now = useNow();
  const {patientId, tab = 'summary'} = route.params;
  const query = usePatient(patientId);
  const patient = query.data;
  const [typed, setTyped] = useState('');
  const [searches, setSearches] = useState({begun: 0, takesFocus: false});
  const {rows, search} = useTimeline(
    useRecord(patientId).entries,
    tab === 'record' ? typed : '',
  );
  const answers = useMemo(
    () =>
      tab === 'tasks'
        ? rows.filter(({entry}) => entry.content.kind === 'answer')
        : [],
    [rows, tab],
  );
  const sessions = useSessionsTab(patientId, now, tab !== 'sessions');

  const open = useCallback(
    ({id, content}: Entry) =>
      isFinal(content)
        ? navigation.navigate('RecordEntry', {patientId, entryId: id})
        : navigation.navigate('NoteEditor', {patientId, noteId: id}),
    [navigation, patientId],
  );

  const assign = (taskId?: string) =>
    patient &&
    navigation.navigate('AssignTask', {threadId: patient.id, taskId});

  function show(next: typeof tab, {toSearch = false} = {}) {
    navigation.setParams({tab: next});
    setSearches({
      begun: searches.begun + Number(toSearch),
      takesFocus: toSearch,
    });
  }

  return (
    <ListScreen<TimelineRow | Booking>
      // A new key scrolls to the top, where the search field is.
      key={searches.begun}
      title={t('patients.detail.title')}
      actions={
        <>
          <IconButton
            icon={Search}
            color="onBar"
            label={t('record.search')}
            onPress={() => show('record', {toSearch: true})}
          />
          <IconButton
            icon={FileDown}
            color="onBar"
            label={t('documents.title')}
            onPress={() => navigation.navigate('PatientDocuments', {patientId})}
          />
        </>
      }
      hero={patient && <PatientHeader patient={patient} now={now} />}
      footer={
        tab === 'tasks' && patient && isOpen(patient) ? (
          <Button icon={Plus} label={t('assigning.assign')} onPress={assign} />
        ) : (
          <Button
            icon={Plus}
            label={t('patients.detail.writeNote')}
            onPress={() => navigation.navigate('NoteEditor', {patientId})}
          />
        )
      }
      items={
        {summary: [], record: rows, tasks: answers, sessions: sessions.items}[
          tab
        ]
      }
      renderRow={row =>
        'entry' in row ? (
          <EntryCard
            patientId={patientId}
            row={row}
            search={search}
            onOpen={open}
          />
        ) : (
          sessions.renderRow(row)
        )
      }
      {...(tab === 'sessions' && sessions.more)}>
      <Loaded query={query} skeletonRows={1} />
      {patient && <PatientBanners patient={patient} />}
      <Segments
        label={t('patients.detail.title')}
        options={TABS.map(value => ({
          value,
          label: t(`patients.detail.tabs.${value}`),
        }))}
        value={tab}
        onChange={show}
      />
      {tab === 'sessions' ? (
        sessions.top
      ) : (
        <RecordNotices patientId={patientId} />
      )}
      {tab === 'summary' && patient && (
        <PatientSummary patient={patient} now={now} onOpen={open} />
      )}
      {tab === 'tasks' && patient && (
        <>
          <AssignedTasks thread={patient} onChange={assign} />
          {answers.length > 0 && <Section title={t('assigning.answers')} />}
        </>
      )}
      {tab === 'record' && (
        <RecordSearch
          patientId={patientId}
          value={typed}
          onChangeText={setTyped}
          autoFocus={searches.takesFocus}
          found={search ? rows.length : undefined}
        />
      )}
    </ListScreen>
  );
}
