import {useIsFocused} from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WantedSlot} from '../../../../domain/booking/checkout';
import {durationOf} from '../../../../domain/booking/firstMeeting';
import type {Language} from '../../../../domain/core/language';
import type {Listing} from '../../../../domain/directory/listing';
import {MINUTE} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useSlotsQuery} from '../../../store/scheduling';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {AwayNote} from '../../scheduling/slots/AwayNote';
import {SlotCalendar} from '../../scheduling/slots/SlotCalendar';
import {Background, BeforeBooking} from './Background';
import {CredentialLines} from './CredentialLines';
import {SessionChoice, SessionPrice} from './SessionChoice';
import {SpecialtyTags} from './SpecialtyTags';
import {useBookLabel} from './useBookLabel';
import {useScrollToHours} from './useScrollToHours';
import {useChosenSlot} from '../../scheduling/slots/useChosenSlot';

interface TherapistProfileViewProps {
  listing: Listing;
  title?: string;
  /** The one that the patient asked for. By default, the app's. */
  language?: Language;
  /** Drawn above the bio. */
  notice?: ReactNode;
  /** The next step to offer when no slot is free. */
  whenFull?: ReactNode;
  /** Without it, as in a therapist's own preview, nothing can be booked. */
  onBook?(slot: WantedSlot): void;
  /** Drawn under the calendar. */
  children?: ReactNode;
}

/** A therapist as patients see them. */
export function TherapistProfileView({
  listing,
  title,
  language,
  notice,
  whenFull,
  onBook,
  children,
}: TherapistProfileViewProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useSlotsQuery(
    {therapistId: listing.id},
    {pollingInterval: useIsFocused() ? MINUTE : 0},
  );
  const [chosen, choose, clashAt] = useChosenSlot(query.data?.slots, now);
  const bookLabel = useBookLabel(chosen, query.data?.slots, now);
  const {scroller, top, hours, showHours} = useScrollToHours();
  const [prefersMeeting, setPrefersMeeting] = useState(true);
  const firstMeeting = prefersMeeting ? query.data?.firstMeeting : undefined;

  return (
    <Screen
      title={title ?? t('directory.profile.title')}
      onRefresh={query.refetch}
      scrollRef={scroller}
      hero={
        <View ref={top} collapsable={false}>
          <ProfileHeader prominent name={listing.name} photo={listing.photo}>
            <CredentialLines listing={listing} number={listing.licenseNumber} />
          </ProfileHeader>
        </View>
      }
      footer={
        query.data?.slots.length !== 0 && (
          <Button
            label={bookLabel}
            disabled={!!chosen && !onBook}
            onPress={() =>
              chosen
                ? onBook?.({
                    therapistId: listing.id,
                    startAt: chosen,
                    firstMeeting,
                  })
                : showHours()
            }
          />
        )
      }>
      {notice}
      <Card>
        <Text>{listing.bio}</Text>
        <SpecialtyTags specialties={listing.specialties} />
      </Card>
      <Background listing={listing} language={language ?? format.language} />
      <View ref={hours} collapsable={false}>
        {query.data?.firstMeeting ? (
          <SessionChoice
            listing={listing}
            value={prefersMeeting}
            onChange={setPrefersMeeting}
          />
        ) : (
          <SessionPrice listing={listing} />
        )}
      </View>
      <Loaded query={query} skeletonRows={2}>
        {({slots, away, notTakingNew}) =>
          notTakingNew ? (
            <Card>
              <EmptyState
                icon={DoorClosed}
                title={t('waitingList.notTakingNew')}>
                {whenFull}
              </EmptyState>
            </Card>
          ) : (
            <>
              {away && <AwayNote away={away} name={listing.name} />}
              <SlotCalendar
                slots={slots}
                durationMin={durationOf({firstMeeting})}
                now={now}
                value={chosen}
                onChange={choose}
                clashAt={clashAt}
                whenFull={whenFull}
              />
            </>
          )
        }
      </Loaded>
      <BeforeBooking listing={listing} />
      {children}
    </Screen>
  );
}
