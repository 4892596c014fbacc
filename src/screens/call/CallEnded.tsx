import {useNavigation} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import {useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasMet} from '../../../domain/booking/attendance';
import type {Booking} from '../../../domain/booking/booking';
import {roomRefusal} from '../../../domain/call/room';
import {threadIdOf} from '../../../domain/messages/thread';
import {unsignedNoteOf} from '../../../domain/record/summary';
import {wasShortOrBroken} from '../../../domain/support/cases/problem';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {CallContext} from '../../context/CallContext';
import type {Ending} from '../../services/call/callSession';
import type {Room} from '../../services/call/room';
import {useUser} from '../../hooks/useUser';
import type {ScreenProps} from '../../types/routes';
import {describeFailure} from '../../utils/toast';
import {useDraft} from '../../hooks/useDraft';
import {useRecord} from '../../hooks/useRecord';
import {useNow} from '../../hooks/useNow';
import {BookAgain} from '../booking/BookAgain';
import {messageDraftOf} from '../messages/Conversation';
import {useDraftOfSession} from '../record/notes/useNoteOfSession';
import {ProblemRow} from '../support/cases/SessionHelp';
import {WaitBanner} from './WaitBanner';

const useRoomNavigation = () =>
  useNavigation<ScreenProps<'Room'>['navigation']>();

/** Leads to the note that was begun over the video, or to a new one. */
function NoteButton({booking: {id: bookingId, patientId}}: {booking: Booking}) {
  const {t} = useTranslation();
  const navigation = useRoomNavigation();
  const {entries} = useRecord(patientId);
  const begun =
    useDraftOfSession(patientId, bookingId) ??
    unsignedNoteOf(entries, bookingId);

  return (
    <>
      {begun && <Banner text={t('inCall.noteKept')} />}
      <Button
        icon={NotebookPen}
        label={t(begun ? 'inCall.reviewNote' : 'call.ended.writeNote')}
        onPress={() => navigation.replace('NoteEditor', {patientId, bookingId})}
      />
    </>
  );
}

function UnsentMessage({threadId}: {threadId: string}) {
  const {t} = useTranslation();
  const navigation = useRoomNavigation();
  const [draft] = useDraft<string>(messageDraftOf(threadId));

  return draft ? (
    <Banner
      text={t('inCall.messageKept')}
      action={{
        label: t('notices.open'),
        onPress: () => navigation.navigate('Thread', {threadId}),
      }}
    />
  ) : null;
}

interface CallEndedProps {
  booking: Booking;
  peer: {name: string};
  room: Room | null;
  ending: Ending;
  emergency: ReactNode;
  onRejoin(): void;
}

export function CallEnded({
  booking,
  peer: {name},
  room,
  ending,
  emergency,
  onRejoin,
}: CallEndedProps) {
  const {t} = useTranslation();
  const navigation = useRoomNavigation();
  const now = useNow();
  const hasAnotherCall = Boolean(useContext(CallContext)?.current);
  const isTherapist = useUser().id === booking.therapistId;
  const {id: bookingId, attendance} = booking;
  // The phone may hear of a cancellation only after the call has ended some other way.
  const reason = booking.cancellation ? 'sessionCalledOff' : ending.reason;
  const missed = ['moved', 'roomClosed', 'sessionCalledOff'].includes(reason);
  const isOpen = !roomRefusal(booking, now);
  const isStillToCome = reason === 'moved' || (isOpen && !hasMet(attendance));
  const [leftAt] = useState(now);
  const wentWrong =
    reason === 'failed' ||
    room?.state.get().phase === 'reconnecting' ||
    (room !== null &&
      ['hungUp', 'roomClosed'].includes(reason) &&
      wasShortOrBroken(booking, leftAt));

  return (
    <Screen
      title={t('call.title')}
      footer={
        <>
          {isTherapist && <NoteButton booking={booking} />}
          <Button
            variant={isTherapist ? 'text' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }>
      {emergency}
      <UnsentMessage threadId={threadIdOf(booking)} />
      <View style={styles.middle}>
        {ending.reason === 'failed' && !booking.cancellation && (
          <Banner tone="danger" text={describeFailure(ending.failure)} />
        )}
        <EmptyState
          icon={PhoneOff}
          title={t(`call.ended.${reason}`, {name})}
          text={hasAnotherCall ? undefined : t('call.ended.text')}>
          {missed && (
            <Button
              variant="outline"
              label={t('call.ended.seeSession')}
              onPress={() => navigation.replace('SessionDetail', {bookingId})}
            />
          )}
          {isOpen && (
            <Button
              variant="outline"
              label={t('call.ended.rejoin')}
              onPress={onRejoin}
            />
          )}
        </EmptyState>
        {room && isOpen && !missed && reason !== 'movedElsewhere' && (
          <WaitBanner name={name} room={room} hasLeft />
        )}
      </View>
      {wentWrong && <ProblemRow booking={booking} offered />}
      {!isTherapist && !isStillToCome && (
        <BookAgain after={booking} now={now} title={t('inCall.bookNext')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {flexGrow: 1, justifyContent: 'center'},
});
