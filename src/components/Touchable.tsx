import {useContext} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {BehindLockContext} from '../context/BehindLockContext';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button unless told otherwise, which shows that it is pressed or disabled. */
export function Touchable({style, ...props}: TouchableProps) {
  const behindLock = useContext(BehindLockContext);

  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
      disabled={behindLock || props.disabled}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
