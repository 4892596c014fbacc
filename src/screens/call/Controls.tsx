import type {LucideIcon} from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme, type Theme} from '../../context/ThemeContext';
import type {LocalMedia} from '../../services/call/localMedia';
import {useObservable} from '../../hooks/useObservable';

const looksOf = ({colors, tones}: Theme) => ({
  on: tones.info,
  off: {fill: colors.text, ink: colors.card},
  // Solid red is kept for Crisis, which is on the same screen.
  end: tones.danger,
});

interface ControlProps {
  icon: LucideIcon;
  caption: string;
  /** What a tap does, for a screen reader. */
  action: string;
  look?: keyof ReturnType<typeof looksOf>;
  disabled?: boolean;
  onPress(): unknown;
}

function Control({
  icon: Icon,
  caption,
  action,
  look = 'on',
  disabled,
  onPress,
}: ControlProps) {
  const {fill, ink} = looksOf(useTheme())[look];

  return (
    <Touchable
      aria-label={action}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.control}>
      <View style={[styles.disc, {backgroundColor: fill}]}>
        <Icon size={24} color={ink} />
      </View>
      <Text variant="tag" centered maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Touchable>
  );
}

interface ControlsProps {
  media: LocalMedia;
  onHangUp?(): void;
}

export function Controls({media, onHangUp}: ControlsProps) {
  const {t} = useTranslation();
  const {muted, camera} = useObservable(media.state);

  return (
    <View style={styles.controls}>
      <Control
        icon={muted ? MicOff : Mic}
        look={muted ? 'off' : 'on'}
        caption={t('call.controls.microphone')}
        action={t(muted ? 'call.controls.unmute' : 'call.controls.mute')}
        onPress={() => media.setMuted(!muted)}
      />
      <Control
        icon={camera ? Video : VideoOff}
        look={camera ? 'on' : 'off'}
        caption={t('call.controls.camera')}
        action={t(
          camera ? 'call.controls.cameraOff' : 'call.controls.cameraOn',
        )}
        onPress={() => media.setCamera(!camera)}
      />
      <Control
        icon={SwitchCamera}
        caption={t('call.controls.flip')}
        action={t('call.controls.flipCamera')}
        disabled={!camera}
        onPress={() => media.flipCamera()}
      />
      {onHangUp && (
        <Control
          icon={PhoneOff}
          look="end"
          caption={t('call.controls.hangUp')}
          action={t('call.controls.hangUp')}
          onPress={onHangUp}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', justifyContent: 'center'},
  control: {flex: 1, maxWidth: 92, alignItems: 'center', gap: 4},
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
  },
});
