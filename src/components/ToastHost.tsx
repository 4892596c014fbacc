import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import type {Tone} from '../context/ThemeContext';
import {useLocked} from '../utils/useLocked';
import {Banner} from './Banner';

const toastIn =
  (tone: Tone): ToastConfig[string] =>
  ({text1, text2: label, onPress, isVisible}) =>
    isVisible && text1 ? (
      <View style={styles.toast}>
        <Banner
          tone={tone}
          text={text1}
          action={label ? {label, onPress} : undefined}
        />
      </View>
    ) : null;

const config: ToastConfig = {
  info: toastIn('info'),
  success: toastIn('success'),
  danger: toastIn('danger'),
};

/** Under the header, so that a toast never covers Crisis. */
const BELOW_HEADER = 68;

export function ToastHost() {
  const {top} = useSafeAreaInsets();

  // A screen reader would announce a toast even from behind the lock.
  return useLocked() ? null : (
    <Toast config={config} topOffset={top + BELOW_HEADER} />
  );
}

const styles = StyleSheet.create({
  toast: {width: '100%', maxWidth: 520, paddingHorizontal: 16},
});
