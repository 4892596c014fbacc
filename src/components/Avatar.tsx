import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {initialsOf} from '../utils/initials';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  /** A JPEG in base64. Without one, the initials show. */
  photo?: string | null;
  size?: number;
}

export const Avatar = memo(function Portrait({
  name,
  photo,
  size = 56,
}: AvatarProps) {
  const {avatarFills} = useTheme();
  const circle = {width: size, height: size, borderRadius: size / 2};
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        circle,
        {backgroundColor: avatarFills[seed % avatarFills.length]},
      ]}>
      {photo ? (
        <Image
          source={{uri: `data:image/jpeg;base64,${photo}`}}
          style={circle}
        />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{fontSize: size * 0.37, lineHeight: size * 0.5}}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
