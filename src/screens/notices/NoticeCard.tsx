import type {LucideIcon} from 'lucide-react-native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Share2 from 'lucide-react-native/icons/share-2';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Notice, NoticeKind} from '../../../domain/notices/notice';
import {describeNotice} from '../../../domain/notices/words';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useTheme, type Tone} from '../../context/ThemeContext';
import {useFormat} from '../../hooks/useFormat';
import {Icon} from '../../components/Icon';

const LOOKS: Record<NoticeKind, [LucideIcon, Tone]> = {
  booked: [CalendarCheck, 'success'],
  confirmedLate: [CalendarCheck, 'warning'],
  moved: [CalendarClock, 'info'],
  timeProposed: [CalendarClock, 'warning'],
  keepAsked: [CalendarClock, 'warning'],
  timeKept: [CalendarCheck, 'success'],
  sessionOffered: [CalendarClock, 'info'],
  offerLapsed: [CalendarX, 'neutral'],
  planProposed: [Repeat, 'info'],
  planAccepted: [Repeat, 'success'],
  planLapsed: [CalendarX, 'warning'],
  planEnded: [CalendarX, 'warning'],
  planSkipped: [CalendarX, 'info'],
  planLastSkipped: [CalendarX, 'warning'],
  planPaymentDue: [CreditCard, 'warning'],
  planChargeComing: [CreditCard, 'info'],
  planChargeFailed: [CreditCard, 'warning'],
  planChargeNeedsApproval: [CreditCard, 'warning'],
  planHourReleased: [CalendarX, 'warning'],
  planClockChange: [Clock, 'warning'],
  hourOpened: [Clock, 'success'],
  cancelled: [CalendarX, 'warning'],
  refunded: [CreditCard, 'success'],
  paymentReviewed: [CreditCard, 'info'],
  refundFailed: [CreditCard, 'warning'],
  caseAsked: [MessageCircleQuestion, 'warning'],
  caseReplied: [MessageCircleQuestion, 'info'],
  caseClosed: [MessageCircleQuestion, 'success'],
  payoutBounced: [Landmark, 'warning'],
  payoutAccountNeeded: [Landmark, 'warning'],
  reminderDay: [CalendarClock, 'info'],
  reminderSoon: [Video, 'info'],
  awaited: [Video, 'warning'],
  message: [MessageCircle, 'info'],
  invitationAccepted: [UserRoundCheck, 'success'],
  therapistUnavailable: [UserRoundX, 'warning'],
  tasksChanged: [ClipboardList, 'info'],
  taskReminder: [ClipboardList, 'info'],
  summaryShared: [Share2, 'info'],
  profileApproved: [BadgeCheck, 'success'],
  profileRejected: [BadgeAlert, 'warning'],
  profileSuspended: [BadgeAlert, 'warning'],
  profileReinstated: [BadgeCheck, 'success'],
  lowAvailability: [Clock, 'warning'],
};

interface NoticeCardProps {
  notice: Notice;
  now: number;
  onPress(): void;
}

export function NoticeCard({notice, now, onPress}: NoticeCardProps) {
  const {t} = useTranslation();
  const {language, timeZone, dayAndTime} = useFormat();
  const [icon, tone] = LOOKS[notice.kind];
  const {fill, ink} = useTheme().tones[notice.read ? 'neutral' : tone];
  const {title, body} = describeNotice(notice, {language, timezone: timeZone});

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.icon, {backgroundColor: fill}]}>
        <Icon of={icon} size={20} color={ink} />
      </View>
      <Column grow gap={4}>
        <Text variant={notice.read ? 'body' : 'strong'}>{title}</Text>
        <Text variant="small" color="muted">
          {body}
        </Text>
        <Row spread wrap>
          <Text variant="caption" color="muted">
            {dayAndTime(notice.createdAt, now)}
          </Text>
          {!notice.read && <Tag label={t('notices.unread')} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start'},
  icon: {padding: 10, borderRadius: 10},
});
