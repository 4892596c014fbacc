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
import {useSide} from '../../hooks/useUser';
import {Icon} from '../../components/Icon';

const looksOf = ({colors, tones}: Theme) => ({
  on: {...tones.info, edge: tones.info.fill},
  off: {fill: colors.text, ink: colors.card, edge: colors.text},
  onOverVideo: {fill: colors.onBar, ink: colors.bar, edge: colors.onBar},
  offOverVideo: {fill: colors.stage, ink: colors.onBar, edge: colors.onBar},
  end: {fill: colors.crisis, ink: colors.onCrisis, edge: colors.crisis},
  // Solid red is kept for Crisis, which is on a patient's screen.
  endBesideCrisis: {...tones.danger, edge: tones.danger.ink},
});

interface ControlProps {
  icon: LucideIcon;
  caption?: string;
  /** What a tap does, for a screen reader. */
  action: string;
  look: keyof ReturnType<typeof looksOf>;
  disabled?: boolean;
  onPress(): unknown;
}

function Control({
  icon,
  caption,
  action,
  look,
  disabled,
  onPress,
}: ControlProps) {
  const {fill, ink, edge} = looksOf(useTheme())[look];

  return (
    <Touchable
      aria-label={action}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.control, !caption && styles.bare]}>
      <View style={[styles.disc, {backgroundColor: fill, borderColor: edge}]}>
        <Icon of={icon} size={24} color={ink} />
      </View>
      {caption ? (
        <Text variant="tag" centered maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface ControlsProps {
  media: LocalMedia;
  /** Given in a call, where the controls lie over the video. */
  onHangUp?(): void;
  /** Leaves out the camera's. */
  few?: boolean;
}

export function Controls({media, onHangUp, few}: ControlsProps) {
  const {t} = useTranslation();
  const side = useSide();
  const {muted, camera} = useObservable(media.state);
  const shown = (state: 'on' | 'off', caption: string) =>
    onHangUp ? {look: `${state}OverVideo` as const} : {look: state, caption};

  return (
    <View style={[styles.controls, few && styles.few]}>
      <Control
        {...shown(muted ? 'off' : 'on', t('call.controls.microphone'))}
        icon={muted ? MicOff : Mic}
        action={t(muted ? 'call.controls.unmute' : 'call.controls.mute')}
        onPress={() => media.setMuted(!muted)}
      />
      {!few && (
        <>
          <Control
            {...shown(camera ? 'on' : 'off', t('call.controls.camera'))}
            icon={camera ? Video : VideoOff}
            action={t(
              camera ? 'call.controls.cameraOff' : 'call.controls.cameraOn',
            )}
            onPress={() => media.setCamera(!camera)}
          />
          <Control
            {...shown('on', t('call.controls.flip'))}
            icon={SwitchCamera}
            action={t('call.controls.flipCamera')}
            disabled={!camera}
            onPress={() => media.flipCamera()}
          />
        </>
      )}
      {onHangUp && (
        <Control
          icon={PhoneOff}
          look={side === 'patient' ? 'endBesideCrisis' : 'end'}
          action={t('call.controls.hangUp')}
          onPress={onHangUp}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', justifyContent: 'center'},
  few: {width: 116},
  control: {width: 92, flexShrink: 1, alignItems: 'center', gap: 4},
  bare: {width: 62},
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    borderWidth: 1.5,
  },
});
