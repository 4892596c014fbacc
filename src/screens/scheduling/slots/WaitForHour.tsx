import BellRing from 'lucide-react-native/icons/bell-ring';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {WAITING_DAYS} from '../../../../domain/scheduling/waitingList';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useServices} from '../../../context/ServicesContext';
import {
  slotsApi,
  useWaitForHourMutation,
  useWaitingQuery,
} from '../../../store/scheduling';
import {useAppDispatch} from '../../../store/hooks';
import {showFailure} from '../../../utils/toast';

export function WaitForHour({therapistId}: {therapistId: string}) {
  const {t} = useTranslation();
  const {push} = useServices();
  const dispatch = useAppDispatch();
  const waiting = !!useWaitingQuery(therapistId).currentData?.length;
  const [waitForHour, {isLoading}] = useWaitForHourMutation();
  const toggle = () =>
    waitForHour({therapistId, waiting: !waiting})
      .unwrap()
      .then(() => (waiting ? null : push.register()), showFailure);

  // A notice about the screen in view does not ring, so the hour itself must appear.
  useEffect(() => {
    if (waiting) {
      return () => {
        dispatch(slotsApi.util.invalidateTags(['Slots']));
      };
    }
  }, [waiting, dispatch]);

  return waiting ? (
    <Banner
      tone="success"
      icon={BellRing}
      text={t('waitingList.joined', {days: WAITING_DAYS})}
      action={{label: t('waitingList.leave'), onPress: toggle}}
    />
  ) : (
    <Button
      icon={BellRing}
      label={t('waitingList.join')}
      busy={isLoading}
      onPress={toggle}
    />
  );
}
