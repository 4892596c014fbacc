import {useIsFocused} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import {useContext, useEffect, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canJoin} from '../../../domain/booking/booking';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconLine} from '../../components/IconLine';
import {Screen} from '../../components/Screen';
import {CallContext} from '../../context/CallContext';
import {useServices} from '../../context/ServicesContext';
import {useLocked} from '../../hooks/useLocked';
import {useNow} from '../../hooks/useNow';
import {useObservable} from '../../hooks/useObservable';
import {LocalMedia} from '../../services/call/localMedia';
import type {ScreenProps} from '../../types/routes';
import {useBooking} from '../../hooks/useBooking';
import {Devices} from './Devices';
import {SpeakerCheck} from './SpeakerCheck';

/** Holds the camera and microphone while it is mounted and the app is in front. It has no room, so it is no attendance. */
function Check() {
  const {t} = useTranslation();
  const {callDevice} = useServices();
  const [media] = useState(() => new LocalMedia(callDevice));
  const {asked} = useObservable(media.state);

  // A layout effect, so that both are free before a room that replaces this screen asks for them.
  useLayoutEffect(() => {
    media.open();
    return () => media.close();
  }, [media]);
  useEffect(() => {
    let isReleased = false;
    return callDevice.watchCameraSuspended(inBackground => {
      // Android also leaves the app to ask for a permission, which must not start the asking again.
      if (inBackground && media.state.get().asked) {
        isReleased = true;
        media.close();
      } else if (!inBackground && isReleased) {
        isReleased = false;
        media.open();
      }
    });
  }, [callDevice, media]);

  return (
    <>
      <IconLine icon={Lock} variant="small" color="muted">
        {t('beforeCall.onlyYou')}
      </IconLine>
      <Devices media={media} />
      {asked && <SpeakerCheck />}
    </>
  );
}

export function DeviceCheckScreen({
  navigation,
  route: {params},
}: ScreenProps<'DeviceCheck'>) {
  const {t} = useTranslation();
  const now = useNow();
  const locked = useLocked();
  const inFront = useIsFocused() && !locked;
  const hasCall = Boolean(useContext(CallContext)?.current);
  const booking = useBooking(params.bookingId).data;

  return (
    <Screen
      title={t('beforeCall.title')}
      footer={
        booking && canJoin(booking, now) ? (
          <Button
            icon={Video}
            label={t('sessions.join')}
            onPress={() => navigation.replace('Room', params)}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }>
      {hasCall ? (
        <EmptyState
          icon={Video}
          title={t('call.underWay')}
          text={t('beforeCall.inUse')}
        />
      ) : (
        inFront && <Check />
      )}
    </Screen>
  );
}
