import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../../../../domain/core/formatTime';
import type {Availability} from '../../../../domain/scheduling/availability';
import type {Interval} from '../../../../domain/scheduling/intervals';
import {
  BOOKABLE_DAYS,
  listBookableSlots,
} from '../../../../domain/scheduling/slots';
import {addDays, localDate, startOfDate} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {capitalize, useFormat} from '../../../hooks/useFormat';

const DAYS_AT_FIRST = 7;

interface SlotPreviewProps {
  hours: Availability;
  busy: Interval[];
  now: number;
}

/** The starts that patients could book under these hours, day by day in the hours' own zone. */
export function SlotPreview({hours, busy, now}: SlotPreviewProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [whole, setWhole] = useState(false);
  const {timezone} = hours;
  const today = localDate(now, timezone);
  const dates = Array.from(
    {length: whole ? BOOKABLE_DAYS : DAYS_AT_FIRST},
    (_, day) => addDays(today, day),
  );

  return (
    <Card>
      <Text variant="small" color="muted">
        {t('availability.previewText')}
      </Text>
      {dates.map(date => {
        const slots = listBookableSlots({
          ...hours,
          busy,
          now,
          from: startOfDate(date, timezone),
          to: startOfDate(addDays(date, 1), timezone),
        });
        return (
          <Column
            key={date}
            gap={6}
            role="group"
            aria-label={format.date(date, 'long')}>
            <Row spread wrap>
              <Text variant="label">
                {capitalize(format.date(date, 'medium'))}
              </Text>
              {slots.length === 0 && (
                <Text variant="small" color="muted">
                  {t('availability.noSlots')}
                </Text>
              )}
            </Row>
            {slots.length > 0 && (
              <Row wrap gap={6}>
                {slots.map(slot => (
                  <Tag key={slot} label={formatTime(slot, timezone)} />
                ))}
              </Row>
            )}
          </Column>
        );
      })}
      <Button
        variant="text"
        label={t('availability.showDays', {
          days: whole ? DAYS_AT_FIRST : BOOKABLE_DAYS,
        })}
        onPress={() => setWhole(!whole)}
      />
    </Card>
  );
}
