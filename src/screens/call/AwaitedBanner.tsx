import Hand from 'lucide-react-native/icons/hand';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../hooks/useFormat';
import {useUnreadNotices} from '../../hooks/useUnreadNotices';

/** The other person's "I'm here". The lobby reads that notice at once, so this keeps what it said. */
export function AwaitedBanner({
  bookingId,
  name,
}: {
  bookingId: string;
  name: string;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [toldAt, setToldAt] = useState(0);
  const notice = useUnreadNotices()?.find(
    ({kind, params}) => kind === 'awaited' && params.bookingId === bookingId,
  );
  if (notice && notice.createdAt > toldAt) {
    setToldAt(notice.createdAt);
  }

  return toldAt ? (
    <Banner
      tone="success"
      icon={Hand}
      text={t('inCall.awaited', {name, time: format.time(toldAt)})}
    />
  ) : null;
}
