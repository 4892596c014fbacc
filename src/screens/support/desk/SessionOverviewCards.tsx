import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {pastVerdict} from '../../../../domain/booking/outcome';
import type {SessionOverview} from '../../../../domain/support/desk/caseFile';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Column, Row} from '../../../components/Layout';
import {Section} from '../../../components/Section';
import {SessionStatusTag} from '../../../components/SessionRow';
import {Text} from '../../../components/Text';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {SessionAttendance} from '../../../components/SessionAttendance';

const SIDES = ['therapist', 'patient'] as const;

const endingOf = (booking: Booking) =>
  booking.status === 'confirmed' ? 'coming' : pastVerdict(booking);

/** When a session was, how it ended and who was in its room. */
export function SessionOverviewCards({session}: {session: SessionOverview}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const {booking, visits} = session;
  const {cancellation} = booking;
  const cameBack = SIDES.some(side => visits[side].length > 1);

  return (
    <>
      <Section title={t('caseFacts.session')}>
        <Card>
          <Row wrap spread>
            <Text variant="strong">
              {capitalize(format.date(booking.startAt, 'medium'))}
            </Text>
            <SessionStatusTag booking={booking} now={now} />
          </Row>
          <Column gap={2}>
            <Text variant="small" color="muted">
              {`${format.sessionTime(booking)} · ${format.zone}`}
            </Text>
            <Text variant="small">
              {cancellation
                ? t(`caseFacts.cancelledBy.${cancellation.by}`, {
                    when: format.dateAndTime(cancellation.at, 'medium'),
                  })
                : t(`caseFacts.endings.${endingOf(booking)}`)}
            </Text>
          </Column>
        </Card>
      </Section>
      <SessionAttendance booking={booking} />
      {cameBack && (
        <Section title={t('caseFacts.visits')}>
          <Card>
            {SIDES.filter(side => visits[side].length > 0).map(side => (
              <Fact
                key={side}
                label={booking[`${side}Name`]}
                value={visits[side]
                  .map(
                    ({start, end}) =>
                      `${format.time(start)}–${format.time(end)}`,
                  )
                  .join('\n')}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
