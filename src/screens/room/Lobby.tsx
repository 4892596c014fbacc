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
import type {LocalMedia} from '../../services/call/localMedia';
import {useOnline} from '../../store/store';
import {describeFailure} from '../../utils/toast';
import {useFormat} from '../../utils/useFormat';
import {KeyChangeNotice} from '../keys/KeyChangeNotice';
import {WhereaboutsLink} from '../sharing/SharingLink';
import {Controls} from './Controls';
import {DeviceHelp} from './DeviceHelp';
import {MicrophoneCheck} from './MicrophoneCheck';
import {SelfView} from './SelfView';
import {useMediaState} from './useLocalMedia';

interface LobbyProps {
  booking: Booking;
  peer: {id: string; name: string};
  media: LocalMedia;
  /** Null for the patient, who gets the way to change their details. */
  emergency: ReactNode;
  request: {isLoading: boolean; error?: unknown};
  onJoin(): unknown;
}

/** The check of camera and microphone before joining. */
export function Lobby({
  booking,
  peer,
  media,
  emergency,
  request,
  onJoin,
}: LobbyProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const {asked, microphone, camera, muted, obstacles} = useMediaState(media);
  const blocked = obstacles.microphone ? 'microphone' : 'camera';
  const obstacle = obstacles[blocked];
  const withVideo = camera !== null || !asked;

  return (
    <Screen
      title={t('call.lobby.title')}
      footer={
        !obstacles.microphone && (
          <>
            {request.error !== undefined && (
              <Banner tone="danger" text={describeFailure(request.error)} />
            )}
            <Button
              icon={withVideo ? Video : Mic}
              label={t(
                withVideo ? 'call.lobby.join' : 'call.lobby.joinByAudio',
              )}
              busy={request.isLoading}
              disabled={!asked || !online}
              onPress={onJoin}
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
          {`${format.sessionTime(booking.startAt)} · ${format.zone}`}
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
