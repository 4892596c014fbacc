import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconLine} from '../../components/IconLine';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {CallSession} from '../../services/call/callSession';
import {useOnline} from '../../hooks/useOnline';
import {describeFailure} from '../../utils/toast';
import {useFormat} from '../../hooks/useFormat';
import {useObservable} from '../../hooks/useObservable';
import {KeyChangeNotice} from '../sealing/keys/KeyChangeNotice';
import {WhereaboutsLink} from '../safety/sharing/SharingLink';
import {AwaitedBanner} from './AwaitedBanner';
import {Devices} from './Devices';

interface LobbyProps {
  booking: Booking;
  peer: {id: string; name: string};
  call: CallSession;
  /** Null for the patient, who gets the way to change their details. */
  emergency: ReactNode;
}

/** The check of camera and microphone before joining. */
export function Lobby({booking, peer, call, emergency}: LobbyProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const {joining, failure} = useObservable(call.state);
  const {media} = call;
  const {asked, camera, obstacles} = useObservable(media.state);
  const withVideo = camera !== null || !asked;

  return (
    <Screen
      title={t('call.lobby.title')}
      footer={
        !obstacles.microphone && (
          <>
            {failure !== undefined && (
              <Banner tone="danger" text={describeFailure(failure)} />
            )}
            <Button
              icon={withVideo ? Video : Mic}
              label={t(
                withVideo ? 'call.lobby.join' : 'call.lobby.joinByAudio',
              )}
              busy={joining}
              disabled={!asked || !online}
              onPress={() => call.join(t('call.underWay'))}
            />
          </>
        )
      }>
      <KeyChangeNotice peer={peer} />
      <AwaitedBanner bookingId={booking.id} name={peer.name} />
      <Devices media={media} />
      <Card>
        <Text variant="strong">
          {t('call.lobby.sessionWith', {name: peer.name})}
        </Text>
        <IconLine icon={Clock} variant="small">
          {`${format.sessionTime(booking)} · ${format.zone}`}
        </IconLine>
        <IconLine icon={Lock} variant="small">
          {t('call.lobby.private')}
        </IconLine>
      </Card>
      {emergency ?? <WhereaboutsLink pair={booking} />}
    </Screen>
  );
}
