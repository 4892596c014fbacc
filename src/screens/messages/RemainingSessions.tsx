import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {nextSessionOf} from '../../../domain/messages/nextSession';
import type {Thread} from '../../../domain/messages/thread';
import {Banner} from '../../components/Banner';
import {IconLine} from '../../components/IconLine';
import {useNow} from '../../hooks/useNow';
import {useSide} from '../../hooks/useUser';
import {useFormat} from '../../hooks/useFormat';

/** What closing and archiving alike do to paid sessions and to a care plan. */
export function RemainingSessions({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const format = useFormat();
  const side = useSide();
  const nextSessionAt = nextSessionOf(thread, useNow());

  return (
    <>
      {nextSessionAt !== null && (
        <Banner
          tone="warning"
          icon={CalendarCheck}
          text={t(`messages.paidStay.${side}`, {
            date: format.date(nextSessionAt, 'long'),
            time: format.time(nextSessionAt),
          })}
        />
      )}
      <IconLine variant="small" icon={Repeat}>
        {t('messages.planEnds')}
      </IconLine>
    </>
  );
}
