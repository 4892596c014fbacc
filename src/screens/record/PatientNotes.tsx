import {useNavigation} from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useTranslation} from 'react-i18next';
import {threadIdOf} from '../../../domain/messages/thread';
import {notesOn} from '../../../domain/sealing/lists';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconLine} from '../../components/IconLine';
import {Column} from '../../components/Layout';
import {ListScreen} from '../../components/ListScreen';
import {Loaded} from '../../components/Loaded';
import type {ScreenProps} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useKeptSessionQuery} from '../../store/booking';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useSealedList} from '../../hooks/useSealedList';
import {useUser} from '../../hooks/useUser';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {DraftNotice} from '../sealing/items/DraftNotice';
import {ItemCard} from '../sealing/items/ItemCard';
import {LockedLine} from '../sealing/keys/LockedLine';

const PAGE = 10;

function NoteSession(session: {id: string; threadId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const startAt = useKeptSessionQuery(session).currentData?.startAt;

  return startAt ? (
    <IconLine icon={Video} variant="small" color="primary">
      {t('record.ofSession', {when: format.dayAndTime(startAt, now)})}
    </IconLine>
  ) : null;
}

interface PatientNotesProps extends Pick<
  ScreenProps,
  'title' | 'actions' | 'hero' | 'children'
> {
  patientId: string;
}

/** A screen that ends in a patient's notes. Its children stand above them. */
export function PatientNotes({
  patientId,
  children,
  ...screen
}: PatientNotesProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const threadId = threadIdOf({patientId, therapistId: useUser().id});
  const list = notesOn(patientId);
  const {query, items, opened, more} = useSealedList(list, PAGE);
  const open = (noteId?: string, draftId?: string) =>
    navigation.navigate('NoteEditor', {patientId, noteId, draftId});

  return (
    <ListScreen
      {...screen}
      {...more}
      items={opened}
      renderRow={note => (
        <ItemCard item={note} onOpen={open}>
          <Column gap={4}>
            <Text variant="strong">{format.dayAndTime(note.at, now)}</Text>
            {note.content.bookingId && (
              <NoteSession id={note.content.bookingId} threadId={threadId} />
            )}
            <Text numberOfLines={4}>{note.content.text}</Text>
          </Column>
        </ItemCard>
      )}>
      {children}
      <Section title={t('record.title')}>
        <KeyReminder evenIfLocked />
        <DraftNotice list={list} onOpen={open} />
        <Loaded
          query={query}
          skeletonRows={1}
          empty={
            <Card>
              <EmptyState
                icon={NotebookPen}
                title={t('record.none')}
                text={t('record.private')}
              />
            </Card>
          }
        />
        <LockedLine count={items.length - opened.length} />
      </Section>
    </ListScreen>
  );
}
