import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {otherParty} from '../../domain/booking/booking';
import {CallContext} from '../context/CallContext';
import {useTheme, type Tone} from '../context/ThemeContext';
import type {CallSession} from '../services/call/callSession';
import type {Room} from '../services/call/room';
import {useUser} from '../hooks/useUser';
import {useObservable} from '../hooks/useObservable';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {Icon} from './Icon';

const TONES = {
  lobby: 'info',
  open: 'info',
  connected: 'success',
  paused: 'warning',
  knocking: 'warning',
} satisfies Record<string, Tone>;

/** As in the header, so that what the screen leads with stays in view. */
const MOST_SCALE = 1.4;

function Bar({call, status}: {call: CallSession; status: keyof typeof TONES}) {
  const {t} = useTranslation();
  const {isLargeText, tones} = useTheme();
  const navigation = useNavigation();
  const {booking} = useObservable(call.state);
  const {camera, microphone, muted} = useObservable(call.media.state);
  const {name} = otherParty(booking, useUser().id);
  const tone = TONES[status];
  const {fill, ink} = tones[tone];
  if (!camera && !microphone) {
    return null;
  }

  const sound = microphone && !muted ? 'heard' : 'muted';
  const icon = camera ? Video : {heard: Mic, muted: MicOff}[sound];
  const title = t(`call.bar.${status}`, {name});
  const devices = t(`call.bar.${camera ? 'seen' : 'unseen'}.${sound}`);
  const words = {tone, maxFontSizeMultiplier: MOST_SCALE};

  return (
    <View role="status" aria-live="polite">
      <Touchable
        aria-label={`${title}. ${devices}. ${t('call.bar.back')}`}
        onPress={() =>
          navigation.navigate('Room', {bookingId: booking.id}, {pop: true})
        }
        style={[styles.bar, {backgroundColor: fill}]}>
        {!isLargeText && <Icon of={icon} size={20} color={ink} />}
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2} {...words}>
            {title}
          </Text>
          <Text variant="caption" {...words}>
            {devices}
          </Text>
        </View>
        <Icon of={ChevronRight} size={20} color={ink} />
      </Touchable>
    </View>
  );
}

function JoinedBar({call, room}: {call: CallSession; room: Room}) {
  const {phase} = useObservable(room.state);
  const mustWait = useObservable(room.advice)?.stayUntil;
  // Nobody is urged away from crisis help for the sake of a fee.
  const alone = useRoute().name !== 'Crisis' && mustWait ? 'paused' : 'open';
  const isTogether = phase === 'connected' || phase === 'knocking';

  return <Bar call={call} status={isTogether ? phase : alone} />;
}

function LiveBar({call}: {call: CallSession}) {
  const {room} = useObservable(call.state);

  return room ? (
    <JoinedBar call={call} room={room} />
  ) : (
    <Bar call={call} status="lobby" />
  );
}

/** Says that the camera or microphone is live behind this screen, and leads back. It takes its own space, and covers nothing. */
export function CallBar() {
  const call = useContext(CallContext)?.current;
  const {name, params} = useRoute();
  const isFocused = useIsFocused();
  const isItsRoom =
    name === 'Room' &&
    Object(params).bookingId === call?.state.get().booking.id;

  return call && isFocused && !isItsRoom ? <LiveBar call={call} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  words: {flex: 1},
});
