import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useObservable} from '../../hooks/useObservable';
import type {LocalMedia} from '../../services/call/localMedia';
import {Controls} from './Controls';
import {DeviceHelp} from './DeviceHelp';
import {MicrophoneCheck} from './MicrophoneCheck';
import {SelfView} from './SelfView';

/** The person's own picture and microphone level, or why either did not open. */
export function Devices({media}: {media: LocalMedia}) {
  const {t} = useTranslation();
  const {asked, microphone, muted, obstacles} = useObservable(media.state);
  const blocked = obstacles.microphone ? 'microphone' : 'camera';
  const obstacle = obstacles[blocked];

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({preview: {aspectRatio: 4 / 3}});
