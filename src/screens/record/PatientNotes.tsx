import {useNavigation} from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useTranslation} from 'react-i18next';
import {notesOn} from '../../../domain/sealing/lists';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconLine} from '../../components/IconLine';
import {Column} from '../../components/Layout';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useBookingQuery} from '../../store/booking';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useSealedList} from '../../hooks/useSealedList';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {DraftNotice} from '../sealing/items/DraftNotice';
import {ItemCards} from '../sealing/items/ItemCards';
import {ExportRecord} from './ExportRecord';

const PAGE = 10;

function NoteSession({bookingId, now}: {bookingId: string; now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const session = useBookingQuery(bookingId).data;

  return session ? (
    <IconLine icon={Video} variant="small" color="primary">
      {t('record.ofSession', {when: format.dayAndTime(session.startAt, now)})}
    </IconLine>
  ) : null;
}

export function PatientNotes({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const list = notesOn(patientId);
  const {query, items, showMore} = useSealedList(list, PAGE);
  const open = (noteId?: string) =>
    navigation.navigate('NoteEditor', {patientId, noteId});

  return (
    <Section title={t('record.title')}>
      <KeyReminder evenIfLocked />
      <DraftNotice list={list} onOpen={open} />
      <Loaded query={query} skeletonRows={1}>
        {() =>
          items.length === 0 ? (
            <Card>
              <EmptyState
                icon={NotebookPen}
                title={t('record.none')}
                text={t('record.private')}
              />
            </Card>
          ) : (
            <ItemCards items={items} onOpen={open} onShowMore={showMore}>
              {({text, bookingId}, at) => (
                <Column gap={4}>
                  <Text variant="strong">{format.dayAndTime(at, now)}</Text>
                  {bookingId && <NoteSession bookingId={bookingId} now={now} />}
                  <Text numberOfLines={4}>{text}</Text>
                </Column>
              )}
            </ItemCards>
          )
        }
      </Loaded>
      {query.data && <ExportRecord patientId={patientId} />}
    </Section>
  );
}
