import {useTranslation} from 'react-i18next';
import type {WantedSlot} from '../../../../domain/booking/checkout';
import {durationOf} from '../../../../domain/booking/firstMeeting';
import type {Listing} from '../../../../domain/directory/listing';
import {Avatar} from '../../../components/Avatar';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {SessionFacts} from '../SessionFacts';

interface SlotSummaryProps {
  therapist: Pick<Listing, 'name' | 'photo'>;
  slot: WantedSlot;
}

/** With whom, when and for how long. */
export function SlotSummary({therapist, slot}: SlotSummaryProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();

  return (
    <>
      <Row gap={12}>
        {!isLargeText && (
          <Avatar name={therapist.name} photo={therapist.photo} size={48} />
        )}
        <Column grow gap={0}>
          <Text variant="small" color="muted">
            {t(
              slot.firstMeeting
                ? 'booking.firstMeeting.with'
                : 'booking.sessionWith',
            )}
          </Text>
          <Text variant="heading">{therapist.name}</Text>
        </Column>
      </Row>
      <SessionFacts startAt={slot.startAt} durationMin={durationOf(slot)} />
    </>
  );
}
