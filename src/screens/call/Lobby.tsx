import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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
import {Controls} from './Controls';
import {DeviceHelp} from './DeviceHelp';
import {MicrophoneCheck} from './MicrophoneCheck';
import {SelfView} from './SelfView';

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
  const {asked, microphone, camera, muted, obstacles} = useObservable(
    media.state,
  );
  const blocked = obstacles.microphone ? 'microphone' : 'camera';
  const obstacle = obstacles[blocked];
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
      {obstacle && (
        <DeviceHelp
          source={blocked}
          obstacle={obstacle}
          onRetry={() => media.open()}
        />
      )}
      {!obstacles.microphone && (
        <Card>
          {!obstacle && <SelfView media={media} style={styles.preview} />}
          {!asked && (
            <Text variant="small" color="muted" centered>
              {t('call.lobby.asking')}
            </Text>
          )}
          {asked && !obstacle && <Controls media={media} />}
          {asked && microphone && (
            <MicrophoneCheck track={microphone.track} muted={muted} />
          )}
        </Card>
      )}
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

const styles = StyleSheet.create({preview: {aspectRatio: 4 / 3}});
