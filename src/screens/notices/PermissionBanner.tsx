import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {Banner} from '../../components/Banner';
import {useServices} from '../../context/ServicesContext';
import {useNoticePermissionQuery} from '../../store/notices';
import {showFailure} from '../../utils/toast';

const LOOKS = {
  granted: {tone: 'success', icon: BellRing},
  unasked: {tone: 'info', icon: Bell},
  inexact: {tone: 'warning', icon: AlarmClock},
  denied: {tone: 'warning', icon: BellOff},
} as const;

/** Says whether the phone shows notices, and offers the way to allow it. */
export function PermissionBanner({evenIfGranted}: {evenIfGranted?: boolean}) {
  const {t} = useTranslation();
  const {push} = useServices();
  const {data: permission, refetch} = useNoticePermissionQuery();

  useEffect(() => {
    const returning = AppState.addEventListener('change', refetch);
    return () => returning.remove();
  }, [refetch]);

  if (!permission || (permission === 'granted' && !evenIfGranted)) {
    return null;
  }
  const canAsk = permission === 'unasked';
  const allow = {
    label: t(canAsk ? 'notices.allow' : 'notices.openSettings'),
    onPress: () =>
      (canAsk ? push.register() : push.openSettings())
        .then(refetch)
        .catch(showFailure),
  };

  return (
    <Banner
      {...LOOKS[permission]}
      text={t(`notices.permission.${permission}`)}
      action={permission === 'granted' ? undefined : allow}
    />
  );
}
