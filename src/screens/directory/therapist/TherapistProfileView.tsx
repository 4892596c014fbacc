import {useIsFocused} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SESSION_MINUTES} from '../../../../domain/booking/booking';
import type {WantedSlot} from '../../../../domain/booking/checkout';
import {durationOf} from '../../../../domain/booking/firstMeeting';
import type {Listing} from '../../../../domain/directory/listing';
import {MINUTE} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {IconLine} from '../../../components/IconLine';
import {Loaded} from '../../../components/Loaded';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useSlotsQuery} from '../../../store/scheduling';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {LanguageLine} from './LanguageLine';
import {AwayNote} from '../../scheduling/slots/AwayNote';
import {SlotCalendar} from '../../scheduling/slots/SlotCalendar';
import {SessionChoice} from './SessionChoice';
import {SpecialtyTags} from './SpecialtyTags';
import {useBookLabel} from './useBookLabel';
import {useChosenSlot} from '../../scheduling/slots/useChosenSlot';

interface TherapistProfileViewProps {
  listing: Listing;
  title?: string;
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
  const bookLabel = useBookLabel(chosen, now);
  const [prefersMeeting, setPrefersMeeting] = useState(true);
  const firstMeeting = prefersMeeting ? query.data?.firstMeeting : undefined;

  return (
    <Screen
      title={title ?? t('directory.profile.title')}
      onRefresh={query.refetch}
      hero={
        <ProfileHeader
          name={listing.name}
          photo={listing.photo}
          stats={[
            {
              value: format.money(listing.priceMinor, listing.currency),
              label: t('directory.profile.perSession'),
            },
            {
              value: t('directory.profile.minutes', {minutes: SESSION_MINUTES}),
              label: t('directory.profile.byVideo'),
            },
          ]}>
          <IconLine icon={BadgeCheck} variant="small" color="primary">
            {`${t('directory.verified')} · ${t(`labels.countries.${listing.licenseCountry}`)}`}
          </IconLine>
          <LanguageLine languages={listing.languages} />
        </ProfileHeader>
      }
      footer={
        query.data?.slots.length !== 0 && (
          <Button
            label={bookLabel}
            disabled={!chosen || !onBook}
            onPress={() =>
              chosen &&
              onBook?.({therapistId: listing.id, startAt: chosen, firstMeeting})
            }
          />
        )
      }>
      {notice}
      <Card>
        <Text>{listing.bio}</Text>
        <SpecialtyTags specialties={listing.specialties} />
      </Card>
      <Loaded query={query} skeletonRows={2}>
        {({slots, away, notTakingNew, firstMeeting: offered}) =>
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
              {offered && (
                <SessionChoice
                  listing={listing}
                  value={prefersMeeting}
                  onChange={setPrefersMeeting}
                />
              )}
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
      {children}
    </Screen>
  );
}
